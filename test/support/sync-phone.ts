import { decodeTrack } from '@rubato/contract';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { BackendError } from '@/ports/backend';
import { createServices } from '@/services';
import { workoutSchema } from '@/workout/workout';
import { createUpload } from '../../dev/server/testing/fixtures';
import { MemoryServer } from '../../dev/stand-ins/memory-backend';
import { interceptBackend } from '../../dev/stand-ins/memory-backend/intercept-backend';
import { createUnencryptedSecretStore, MemoryStorage } from '../../dev/stand-ins/memory-storage';
import { VirtualPhone } from '../../dev/stand-ins/virtual-phone';

export { flushPromises };

export const EMAIL = 'ana@example.com';
export const OTHER_EMAIL = 'ben@example.com';

/** A virtual phone on which a killed app's unfinished promises can no longer write or send. */
export class SyncPhone extends VirtualPhone {
    /** The app is killed in place of the write that follows this many. */
    remainingWriteCount = Infinity;
    appProcess = null;

    async launchApp() {
        const appProcess = (this.appProcess = {});
        const isKilled = () => this.appProcess !== appProcess;
        const storage = Object.assign(new MemoryStorage(), { stores: this.storage.stores });
        storage.beforeWrite = (storeName, key) => {
            if (!isKilled() && this.remainingWriteCount-- === 0) this.killApp();
            if (isKilled()) throw new Error('The app was killed');
            this.storage.beforeWrite(storeName, key);
        };
        const assertConnected = () => {
            if (isKilled() || !this.network.isConnected) throw new BackendError('unreachable');
        };
        const backend = interceptBackend(this.ports.backend, async (_call, proceed) => {
            assertConnected();
            return proceed().finally(assertConnected);
        });

        const secrets = createUnencryptedSecretStore(storage);
        this.services = createServices({ ...this.ports, storage, secrets, backend });
        await flushPromises();
        return this.services;
    }

    killApp() {
        super.killApp();
        this.appProcess = null;
        this.remainingWriteCount = Infinity;
    }

    async relaunchApp() {
        this.killApp();
        await this.launchApp();
    }

    async setOnline(isOnline) {
        this.network.setConnected(isOnline);
        await flushPromises();
    }

    getState(storeName) {
        return this.services.stores[storeName].getState();
    }

    listWorkouts() {
        return this.getState('history').workouts;
    }

    findWorkout(id) {
        return this.listWorkouts().find((workout) => workout.id === id);
    }

    /** Resolves with the workout's id. */
    async saveWorkout(overrides = {}) {
        const { summary, track } = createUpload(overrides);
        const workout = workoutSchema.parse({ ...summary, userId: null, status: 'finished' });
        this.services.history.addWorkout(workout, decodeTrack(track));
        await flushPromises();
        return workout.id;
    }

    async editWorkout(id, title) {
        this.services.history.editWorkout(this.findWorkout(id), { title, notes: '' });
        await flushPromises();
    }

    async deleteWorkout(id) {
        this.services.history.deleteWorkout(this.findWorkout(id));
        await flushPromises();
    }
}

/** A phone that talks to an in-memory server. An `email` of null leaves it signed out. */
export async function startSyncFixture({
    server = new MemoryServer(),
    email = EMAIL,
    ports = {},
} = {}) {
    const authBrowser = {
        getRedirectUrl: () => 'rubato://health-link',
        openAuthSession: async () => 'rubato://health-link?code=granted',
    };
    const phone = new SyncPhone({ backend: server.backend, authBrowser, ...ports });

    async function signIn(address = EMAIL) {
        await phone.services.account.requestSignInCode(address);
        await phone.services.account.signIn(address, server.codesByEmail.get(address));
        await flushPromises();
    }

    await phone.launchApp();
    if (email) await signIn(email);
    const getUser = (address = EMAIL) => server.usersByEmail.get(address);
    return {
        server,
        phone,
        signIn,
        getUser,
        listCloudSummaries: (address = EMAIL) =>
            getUser(address)
                .cloud.listWorkouts()
                .map(({ summary }) => summary),
        /** Holds calls named `name` at the server's `hookName`, until the result is called. */
        holdCalls(hookName, name) {
            let releaseCalls;
            const release = new Promise((resolve) => (releaseCalls = resolve));
            server[hookName] = (call) => (call.name === name ? release : undefined);
            return async () => {
                releaseCalls();
                await flushPromises();
            };
        },
        /** Makes the server's `hookName` throw `code` for each call that `isAffected` accepts. */
        failCalls(hookName, code, isAffected) {
            server[hookName] = (call) => {
                if (isAffected(call)) throw new BackendError(code);
            };
        },
    };
}
