import { randomUUID } from 'node:crypto';
import { NO_FAULTS } from '../../dev/server/faults';
import { startMemoryBackend, startRealBackend } from './backends';
import { defineAccountTests } from './contract/account';
import { defineServiceTests } from './contract/services';
import { defineWorkoutTests } from './contract/workouts';

describe.each([
    ['the in-memory server', startMemoryBackend],
    ['the real server', startRealBackend],
])('%s', (_name, startBackend) => {
    const subject = {
        /** Resolves with the session's calls, and its `account`. */
        async signIn(email = `${randomUUID()}@example.com`) {
            await subject.backend.requestSignInCode(email);
            const { token, account } = await subject.backend.signIn(email, subject.readCode(email));
            return { ...subject.backend.bindToken(token), account };
        },
    };

    beforeAll(async () => void Object.assign(subject, await startBackend()));
    afterEach(() => subject.setFaults(NO_FAULTS));
    afterAll(() => subject.stop());

    defineAccountTests(subject);
    defineWorkoutTests(subject);
    defineServiceTests(subject);
});
