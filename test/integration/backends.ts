import { createBackend } from '@/api';
import { submitConsentPage } from '../../dev/server/testing/health-link';
import { startTestServer } from '../../dev/server/testing/test-server';
import { FakeNetwork } from '../../dev/stand-ins/fake-system';
import { MemoryServer } from '../../dev/stand-ins/memory-backend';
import { createPhoneAdapter } from '../../dev/stand-ins/phone-networking';

/** The app's axios client, talking to the real server and PostgreSQL. */
export async function startRealBackend() {
    const server = await startTestServer();
    return {
        server,
        backend: createBackend(server.url, createPhoneAdapter(new FakeNetwork())),
        readCode: (email) => server.standIns.mail.findLatestSignInCode(email).code,
        submitConsent: submitConsentPage,
        createProof: (playerName) => server.standIns.playGames.createProof(playerName),
        countFeedback: async (id) => (await server.db('feedback').where({ id })).length,
        setFaults: server.setFaults,
        stop: server.stop,
    };
}

export async function startMemoryBackend() {
    const server = new MemoryServer();
    return {
        backend: server.backend,
        readCode: (email) => server.codesByEmail.get(email),
        submitConsent: async (_url, decision) =>
            `rubato://health-link?${decision === 'allow' ? 'code=granted' : 'error=access_denied'}`,
        createProof: (playerName) => ({ network: 'playGames', serverAuthCode: playerName }),
        countFeedback: async (id) => Number(server.feedbackById.has(id)),
        setFaults({ isServerFailing, isHealthServiceFailing }) {
            server.failureCode = isServerFailing ? 'internalError' : null;
            server.healthResult = isHealthServiceFailing ? 'failed' : 'sent';
        },
        stop: async () => {},
    };
}
