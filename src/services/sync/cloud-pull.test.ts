import { MemoryStorage } from '../../../dev/stand-ins/memory-storage';
import { flushPromises, startSyncFixture } from '../../../test/support/sync-phone';

async function startTwoPhones() {
    const fixture = await startSyncFixture();
    const id = await fixture.phone.saveWorkout({ startedAt: '2026-05-01T23:10:00.000Z' });
    const { phone: otherPhone } = await startSyncFixture({ server: fixture.server });
    return { ...fixture, id, otherPhone };
}

afterEach(() => jest.restoreAllMocks());

test('brings history, tracks and achievements to a new phone', async () => {
    const { phone, otherPhone, id } = await startTwoPhones();
    const workout = phone.findWorkout(id);
    expect(otherPhone.getState('history')).toEqual(phone.getState('history'));
    expect(otherPhone.getState('history').achievements).toMatchObject([{ code: 'nightOwl' }]);
    expect(otherPhone.services.history.readTrack(workout)).toEqual(
        phone.services.history.readTrack(workout),
    );
});

test('lets the later of two edits win, whichever is sent first', async () => {
    const { phone, otherPhone, id, listCloudSummaries } = await startTwoPhones();
    await phone.setOnline(false);
    await phone.editWorkout(id, 'Earlier');
    await otherPhone.advanceSeconds(5);
    await otherPhone.editWorkout(id, 'Later');
    await phone.setOnline(true);

    expect(phone.findWorkout(id)).toMatchObject({ title: 'Later', syncStatus: 'sent' });
    expect(listCloudSummaries()).toMatchObject([{ title: 'Later' }]);
});

test('keeps notes from one phone and a later title from another', async () => {
    const { phone, otherPhone, id, listCloudSummaries } = await startTwoPhones();
    const workout = phone.findWorkout(id);
    await phone.setOnline(false);
    otherPhone.services.history.editWorkout(workout, { title: workout.title, notes: 'Windy' });
    await phone.advanceSeconds(5);
    phone.services.history.editWorkout(workout, { title: 'Hills', notes: workout.notes });
    await phone.setOnline(true);

    const expected = { title: 'Hills', notes: 'Windy' };
    expect([phone.findWorkout(id), ...listCloudSummaries()]).toMatchObject([expected, expected]);
});

test('makes workouts local-only when their account was deleted on another phone', async () => {
    const { phone, otherPhone, id, signIn } = await startTwoPhones();
    await otherPhone.services.account.deleteAccount();
    await phone.relaunchApp();
    await signIn();
    expect(phone.findWorkout(id)).toMatchObject({ userId: null, syncStatus: 'none' });
});

test('lets a deletion win over a later edit', async () => {
    const { phone, otherPhone, id } = await startTwoPhones();
    await otherPhone.deleteWorkout(id);
    await phone.editWorkout(id, 'Edited');
    expect(phone.listWorkouts()).toEqual([]);
});

test('does not download a workout whose deletion is still waiting', async () => {
    const { phone, failCalls } = await startSyncFixture();
    failCalls('beforeRequest', 'internalError', ({ name }) => name === 'deleteWorkout');
    await phone.deleteWorkout(await phone.saveWorkout());
    await phone.relaunchApp();
    expect(phone.listWorkouts()).toEqual([]);
});

test('keeps the earliest achievement', async () => {
    const { server, phone } = await startSyncFixture();
    const { phone: otherPhone } = await startSyncFixture({ server });
    await phone.saveWorkout({ startedAt: '2026-06-01T23:10:00.000Z' });
    await otherPhone.saveWorkout({ startedAt: '2026-05-01T23:10:00.000Z' });
    await phone.relaunchApp();
    expect(phone.getState('history').achievements).toMatchObject([
        { earnedAt: '2026-05-01T23:10:00.000Z' },
    ]);
});

test('skips a workout that fails to download, and gets it on the next pull', async () => {
    const { server, phone, failCalls } = await startSyncFixture();
    const badId = await phone.saveWorkout();
    const goodId = await phone.saveWorkout();
    failCalls('beforeRequest', 'unreachable', ({ args }) => args[0] === badId);
    const { phone: otherPhone } = await startSyncFixture({ server });
    expect(otherPhone.listWorkouts()).toMatchObject([{ id: goodId }]);
    expect(otherPhone.getState('sync').pullStatus).toBe('failed');

    server.beforeRequest = () => {};
    await otherPhone.services.sync.syncNow();
    expect(otherPhone.listWorkouts()).toHaveLength(2);
    expect(otherPhone.getState('sync').pullStatus).toBe('idle');
});

test('asks only for changes after the last pull', async () => {
    const { server, otherPhone } = await startTwoPhones();
    await otherPhone.relaunchApp();
    expect(server.listCalls('fetchChanges').at(-1).args).toEqual(['1']);
});

test('opens no track store on a launch with nothing to send', async () => {
    const { phone } = await startTwoPhones();
    const openStore = jest.spyOn(MemoryStorage.prototype, 'openStore');
    await phone.relaunchApp();
    expect(openStore).toHaveBeenCalledWith('history');
    expect(openStore).not.toHaveBeenCalledWith(expect.stringContaining('tracks'));
});

test('uploads and restores many workouts without rebuilding the list for each', async () => {
    const workoutCount = 250;
    const first = await startSyncFixture({ email: null });
    const second = await startSyncFixture({ server: first.server, email: null });
    for (let index = 0; index < workoutCount; index += 1)
        await first.phone.saveWorkout({ movingTimeS: 5 });
    const handleListChange = jest.fn();
    first.phone.services.stores.history.subscribe(handleListChange);
    second.phone.services.stores.history.subscribe(handleListChange);

    await first.signIn();
    first.phone.services.sync.uploadLocalWorkouts();
    await flushPromises();
    await second.signIn();
    expect(second.phone.listWorkouts()).toHaveLength(workoutCount);
    expect(handleListChange.mock.calls.length).toBeLessThan(10);
});
