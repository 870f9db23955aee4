import { VirtualPhone } from '../../dev/stand-ins/virtual-phone';
// A phone's storage at format version 1. Never regenerate it: every later release must open it.
import storedPhone from './version-1.json';

let services;
beforeAll(async () => {
    const phone = new VirtualPhone();
    for (const [name, records] of Object.entries(storedPhone.stores)) {
        const store = phone.storage.openStore(name);
        Object.entries(records).forEach(([key, record]) =>
            store.setString(key, JSON.stringify(record)),
        );
    }
    phone.clock.setTimeMs(storedPhone.savedAtMs);
    services = await phone.launchApp();
});

test('settings open', () => {
    expect(services.stores.profile.getState()).toMatchObject({ units: 'mi', weightKg: 61.5 });
    expect(services.profile.getLastGoal('walk').targetDistanceM).toBe(2500);
    expect(services.stores.playlist.getState().pickedTracks).toMatchObject([
        { title: 'First Light' },
    ]);
});

test('the history opens', () => {
    expect(services.stores.history.getState()).toMatchObject({
        workouts: [{ title: 'Morning run', movingTimeS: 10, countryCode: 'GB' }],
        achievements: [{ code: 'earlyBird' }],
    });
});

test('a saved track opens', () => {
    const { points, pauses } = services.history.readTrack(
        services.stores.history.getState().workouts[0],
    );
    expect(points).toHaveLength(12);
    expect(points[0]).toMatchObject({ lat: 51.5073, lng: -0.1657, accuracyM: 5, altitudeM: 25 });
    expect(points.at(-1)).toMatchObject({ distanceM: 30, speedMps: 3 });
    expect(pauses).toMatchObject([{ kind: 'manual' }]);
});

test('a workout in progress opens', () => {
    expect(services.stores.liveWorkout.getState().snapshot).toMatchObject({
        status: 'paused',
        movingTimeS: 10,
        distanceM: expect.closeTo(15),
    });
});
