import { flushPromises, startSyncFixture } from '../../../test/support/sync-phone';

const POINT_COUNT = 121;

/** Kills the app in place of each storage write that `act` causes, one per run, and relaunches it. */
async function killAtEachWrite({ arrange, act, assert }) {
    for (let writeCount = 0; ; writeCount += 1) {
        const fixture = await arrange();
        fixture.phone.remainingWriteCount = writeCount;
        await act(fixture).catch((error) => expect(error.message).toBe('The app was killed'));
        await flushPromises();
        if (fixture.phone.appProcess) return expect(writeCount).toBeGreaterThan(1);
        await fixture.phone.relaunchApp();
        await assert(fixture, writeCount);
    }
}

function expectAgreement({ phone, getUser, listCloudSummaries }) {
    const workouts = phone.listWorkouts();
    expect(
        listCloudSummaries()
            .map(({ id }) => id)
            .sort(),
    ).toEqual(workouts.map(({ id }) => id).sort());
    for (const workout of workouts) {
        expect(workout).toMatchObject({ syncStatus: 'sent', leaderboardStatus: 'sent' });
        expect(getUser().scoresByWorkoutId.has(workout.id)).toBe(true);
        expect(phone.services.history.readTrack(workout).points).toHaveLength(POINT_COUNT);
    }
}

test('a kill while saving and sending leaves no saved workout unsent', () =>
    killAtEachWrite({
        async arrange() {
            const fixture = await startSyncFixture();
            await fixture.phone.services.health.linkService();
            return fixture;
        },
        act: ({ phone }) => phone.saveWorkout(),
        assert(fixture) {
            expectAgreement(fixture);
            expect(
                fixture.phone.listWorkouts().filter(({ healthStatus }) => healthStatus !== 'sent'),
            ).toEqual([]);
        },
    }));

test('a kill after the first write of a deletion still deletes everywhere', () =>
    killAtEachWrite({
        async arrange() {
            const fixture = await startSyncFixture();
            return { ...fixture, id: await fixture.phone.saveWorkout() };
        },
        act: ({ phone, id }) => phone.deleteWorkout(id),
        assert(fixture, writeCount) {
            expectAgreement(fixture);
            if (writeCount === 0) return;
            expect(fixture.phone.listWorkouts()).toEqual([]);
            expect(fixture.phone.storage.openStore('tracks-2026-05').listKeys()).toEqual([]);
        },
    }));

test('a kill while signing in and restoring loses no workout', () =>
    killAtEachWrite({
        async arrange() {
            const { server, phone: firstPhone } = await startSyncFixture();
            await firstPhone.saveWorkout({ startedAt: '2026-05-01T23:10:00.000Z' });
            await firstPhone.saveWorkout();
            return startSyncFixture({ server, email: null });
        },
        act: ({ signIn }) => signIn(),
        async assert(fixture) {
            if (!fixture.phone.getState('account').account) await fixture.signIn();
            expectAgreement(fixture);
            expect(fixture.phone.listWorkouts()).toHaveLength(2);
            expect(fixture.phone.getState('history').achievements).toMatchObject([
                { code: 'nightOwl' },
            ]);
        },
    }));

test('a kill while uploading local workouts leaves the rest to be offered again', () =>
    killAtEachWrite({
        async arrange() {
            const fixture = await startSyncFixture({ email: null });
            await fixture.phone.saveWorkout();
            await fixture.phone.saveWorkout();
            await fixture.signIn();
            return fixture;
        },
        act: async ({ phone }) => phone.services.sync.uploadLocalWorkouts(),
        async assert(fixture) {
            fixture.phone.services.sync.uploadLocalWorkouts();
            await flushPromises();
            expectAgreement(fixture);
            expect(fixture.listCloudSummaries()).toHaveLength(2);
        },
    }));
