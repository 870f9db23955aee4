import { flushPromises, startSyncScene } from '../../../test/support/sync-phone';

const POINT_COUNT = 121;

/** Kills the app in place of each storage write that `act` causes, one per run, and relaunches it. */
async function killAtEachWrite({ arrange, act, assert }) {
    for (let writeCount = 0; ; writeCount += 1) {
        const scene = await arrange();
        scene.phone.remainingWriteCount = writeCount;
        await act(scene).catch((error) => expect(error.message).toBe('The app was killed'));
        await flushPromises();
        if (scene.phone.appProcess) return expect(writeCount).toBeGreaterThan(1);
        await scene.phone.relaunchApp();
        await assert(scene, writeCount);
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
            const scene = await startSyncScene();
            await scene.phone.services.health.linkService();
            return scene;
        },
        act: ({ phone }) => phone.saveWorkout(),
        assert(scene) {
            expectAgreement(scene);
            expect(
                scene.phone.listWorkouts().filter(({ healthStatus }) => healthStatus !== 'sent'),
            ).toEqual([]);
        },
    }));

test('a kill after the first write of a deletion still deletes everywhere', () =>
    killAtEachWrite({
        async arrange() {
            const scene = await startSyncScene();
            return { ...scene, id: await scene.phone.saveWorkout() };
        },
        act: ({ phone, id }) => phone.deleteWorkout(id),
        assert(scene, writeCount) {
            expectAgreement(scene);
            if (writeCount === 0) return;
            expect(scene.phone.listWorkouts()).toEqual([]);
            expect(scene.phone.storage.openStore('tracks-2026-05').listKeys()).toEqual([]);
        },
    }));

test('a kill while signing in and restoring loses no workout', () =>
    killAtEachWrite({
        async arrange() {
            const { server, phone: firstPhone } = await startSyncScene();
            await firstPhone.saveWorkout({ startedAt: '2026-05-01T23:10:00.000Z' });
            await firstPhone.saveWorkout();
            return startSyncScene({ server, email: null });
        },
        act: ({ signIn }) => signIn(),
        async assert(scene) {
            if (!scene.phone.getState('account').account) await scene.signIn();
            expectAgreement(scene);
            expect(scene.phone.listWorkouts()).toHaveLength(2);
            expect(scene.phone.getState('history').achievements).toMatchObject([
                { code: 'nightOwl' },
            ]);
        },
    }));

test('a kill while uploading local workouts leaves the rest to be offered again', () =>
    killAtEachWrite({
        async arrange() {
            const scene = await startSyncScene({ email: null });
            await scene.phone.saveWorkout();
            await scene.phone.saveWorkout();
            await scene.signIn();
            return scene;
        },
        act: async ({ phone }) => phone.services.sync.uploadLocalWorkouts(),
        async assert(scene) {
            scene.phone.services.sync.uploadLocalWorkouts();
            await flushPromises();
            expectAgreement(scene);
            expect(scene.listCloudSummaries()).toHaveLength(2);
        },
    }));
