import { decodeTrack } from '@rubato/contract';
import { range } from 'es-toolkit';
import { NO_FAULTS } from '../../dev/server/faults';
import { waitUntil } from '../../dev/server/testing/test-server';
import { createRandom } from '../../dev/simulator/random';
import { SyncPhone } from '../support/sync-phone';
import { startRealBackend } from './backends';

const STEP_COUNT = 150;
const WORKOUT_DISTANCE_M = 250;

let real;
beforeAll(async () => void (real = await startRealBackend()));
afterAll(() => real.stop());

async function signIn(client, email) {
    await real.backend.requestSignInCode(email);
    return client.signIn(email, real.readCode(email));
}

/** Two phones of one account, used at random under faults, and a model of the right outcome. */
class Scenario {
    phones = range(2).map(() => new SyncPhone({ backend: real.backend }));
    expectedWorkouts = new Map();
    savedCount = 0;

    constructor(seed) {
        this.random = createRandom(seed);
    }

    drawItem(items) {
        return items[Math.floor(this.random.drawUniform(0, items.length))];
    }

    async runStep(stepIndex) {
        const phone = this.drawItem(this.phones);
        const id = this.drawItem(phone.listWorkouts())?.id;
        const saveWorkout = () => this.saveWorkout(phone, stepIndex);
        const runAction = this.drawItem([
            saveWorkout,
            saveWorkout,
            () => id && this.editWorkout(phone, id, `Edit ${stepIndex}`),
            () => id && this.deleteWorkout(phone, id),
            () => phone.services.sync.syncNow(),
            () => phone.setOnline(this.drawItem([true, true, false])),
            () => phone.relaunchApp(),
            () => this.killWhileSyncing(phone),
            () => this.changeFaults(),
        ]);
        await runAction();
        if (stepIndex % 50 === 25) await real.server.restart();
        // Both clocks advance together, so the last edit is also the one with the latest time.
        await Promise.all(this.phones.map((eachPhone) => eachPhone.advanceSeconds(45)));
    }

    async saveWorkout(phone, stepIndex) {
        const startedAt = new Date(Date.UTC(2026, 0, 1, stepIndex)).toISOString();
        const workout = phone.findWorkout(
            await phone.saveWorkout({ startedAt, distanceM: WORKOUT_DISTANCE_M }),
        );
        this.expectedWorkouts.set(workout.id, {
            title: workout.title,
            track: phone.services.history.readTrack(workout),
        });
        this.savedCount += 1;
    }

    async editWorkout(phone, id, title) {
        await phone.editWorkout(id, title);
        const expected = this.expectedWorkouts.get(id);
        if (expected) expected.title = title;
    }

    async deleteWorkout(phone, id) {
        await phone.deleteWorkout(id);
        this.expectedWorkouts.delete(id);
    }

    async killWhileSyncing(phone) {
        phone.remainingWriteCount = this.drawItem(range(6));
        await phone.services.sync.syncNow();
        await phone.relaunchApp();
    }

    changeFaults() {
        const faults = this.drawItem([
            {},
            {},
            { isServerFailing: true },
            { isDroppingResponses: true },
        ]);
        real.server.setFaults({ ...NO_FAULTS, ...faults });
    }

    /** The first round sends each phone's changes, and the second pulls the other's. */
    async syncWithoutFaults() {
        real.server.setFaults(NO_FAULTS);
        for (const phone of [...this.phones, ...this.phones]) {
            await phone.setOnline(true);
            await waitUntil(async () => {
                phone.services.sync.resendFailedItems();
                await phone.services.sync.syncNow();
                const { pullStatus, hasPendingItems, hasFailedItems } = phone.getState('sync');
                return pullStatus === 'idle' && !hasPendingItems && !hasFailedItems;
            });
        }
    }
}

function readPhoneWorkouts(phone) {
    const { history } = phone.services;
    return new Map(
        phone
            .listWorkouts()
            .map((workout) => [
                workout.id,
                { title: workout.title, track: history.readTrack(workout) },
            ]),
    );
}

async function fetchCloudWorkouts(session) {
    const { changes } = await session.fetchChanges();
    const workouts = await Promise.all(
        changes.filter(({ state }) => state === 'stored').map(({ id }) => session.fetchWorkout(id)),
    );
    return new Map(
        workouts.map(({ summary, track }) => [
            summary.id,
            { title: summary.title, track: decodeTrack(track) },
        ]),
    );
}

test.each([1, 2, 3])('seed %i: two phones and the cloud end in agreement', async (seed) => {
    const email = `seed-${seed}@example.com`;
    const scenario = new Scenario(seed);
    for (const phone of scenario.phones) await signIn((await phone.launchApp()).account, email);
    for (const stepIndex of range(STEP_COUNT)) await scenario.runStep(stepIndex);
    await scenario.syncWithoutFaults();

    const { expectedWorkouts, savedCount, phones } = scenario;
    const session = real.backend.bindToken((await signIn(real.backend, email)).token);
    const { ownEntry } = await session.fetchBoard({ board: 'totalDistance', scope: 'friends' });
    expect(expectedWorkouts.size).toBeGreaterThan(5);
    expect(expectedWorkouts.size).toBeLessThan(savedCount);
    expect(await fetchCloudWorkouts(session)).toEqual(expectedWorkouts);
    expect(phones.map(readPhoneWorkouts)).toEqual([expectedWorkouts, expectedWorkouts]);
    expect(ownEntry.value).toBe(savedCount * WORKOUT_DISTANCE_M);
});
