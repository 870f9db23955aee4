import { randomUUID } from 'node:crypto';
import { createUpload } from '../../../dev/server/testing/fixtures';
import { authorizeHealthLink, linkHealthService } from '../../../dev/server/testing/health-link';
import { startTestServer } from '../../../dev/server/testing/test-server';

const SUMMARY = createUpload({ movingTimeS: 1800, distanceM: 5000, calories: 343.2 }).summary;

let server;
let health;
let user;
let other;
beforeAll(async () => {
    server = await startTestServer();
    health = server.standIns.health;
    [user, other] = await Promise.all([server.signIn(), server.signIn()]);
});
afterAll(() => server.stop());

let healthToken;
let grant;
let summary;
beforeEach(async () => {
    health.behavior.forcedStatus = null;
    healthToken = await linkHealthService(user);
    grant = health.grants.at(-1);
    summary = { ...SUMMARY, id: randomUUID() };
});

async function sendWorkout(client = user) {
    return (await client.post('/health/workouts', { healthToken, summary })).body.result;
}

async function listObservations() {
    const observations = await health.listObservations();
    return observations.filter(({ subject }) => subject.reference === `Patient/${grant.patientId}`);
}

describe('linking', () => {
    test('rejects a redirect URL that is not on the allowlist', async () => {
        const { body } = await user.post('/health/link/start', { redirectUrl: 'rubato://other' });
        expect(body.error.message).toContain('HEALTH_REDIRECT_URLS');
    });

    test('works with an http redirect URL on the allowlist', async () => {
        const callbackUrl = await authorizeHealthLink(user, {
            redirectUrl: `${server.url}/dev/auth-return`,
        });
        expect((await user.post('/health/link/finish', { callbackUrl })).status).toBe(200);
    });

    test('cannot be finished by another account', async () => {
        await authorizeHealthLink(other);
        const callbackUrl = await authorizeHealthLink(user);
        expect((await other.post('/health/link/finish', { callbackUrl })).status).toBe(422);
        expect((await user.post('/health/link/finish', { callbackUrl })).status).toBe(200);
    });

    test('cannot be finished twice', async () => {
        const callbackUrl = await authorizeHealthLink(user);
        await user.post('/health/link/finish', { callbackUrl });
        expect((await user.post('/health/link/finish', { callbackUrl })).status).toBe(422);
    });

    test('fails when the user denies access', async () => {
        const callbackUrl = await authorizeHealthLink(user, { decision: 'deny' });
        const { body } = await user.post('/health/link/finish', { callbackUrl });
        expect(body.error.code).toBe('healthLinkFailed');
    });

    test("keeps the first phone's link when a second phone links", async () => {
        await linkHealthService(user);
        expect(await sendWorkout()).toBe('sent');
    });

    test('stores and logs no token in plaintext', async () => {
        const text = (await server.dumpDatabase()) + server.logLines.join();
        for (const token of [healthToken, grant.accessToken, grant.refreshToken]) {
            expect(text).not.toContain(token);
        }
    });
});

describe('sending', () => {
    test.each([
        ['run', 'LA11836-6'],
        ['jog', 'LA11835-8'],
        ['walk', 'LA11834-1'],
        ['cycle', 'LA11837-4'],
    ])('records a %s as an Observation with the answer %s', async (activity, code) => {
        summary.activity = activity;
        expect(await sendWorkout()).toBe('sent');
        expect(await listObservations()).toMatchObject([
            {
                identifier: [{ system: 'urn:ietf:rfc:3986', value: `urn:uuid:${summary.id}` }],
                status: 'final',
                category: [{ coding: [{ code: 'activity' }] }],
                code: { coding: [{ code: '73985-4' }] },
                effectivePeriod: { start: summary.startedAt, end: summary.endedAt },
                valueCodeableConcept: { coding: [{ code }] },
                component: [
                    {
                        code: { coding: [{ code: '55411-3' }] },
                        valueQuantity: { value: 30, code: 'min' },
                    },
                    {
                        code: { coding: [{ code: '55412-1' }] },
                        valueQuantity: { value: 5, code: 'km' },
                    },
                    {
                        code: { coding: [{ code: '55424-6' }] },
                        valueQuantity: { value: 343, code: 'kcal' },
                    },
                ],
            },
        ]);
    });

    test('keeps one Observation for each workout', async () => {
        const results = [await sendWorkout(), await sendWorkout()];
        summary.id = randomUUID();
        expect([...results, await sendWorkout()]).toEqual(['sent', 'sent', 'sent']);
        expect(await listObservations()).toHaveLength(2);
    });

    test.each([
        [400, 'failed'],
        [412, 'failed'],
        [422, 'failed'],
        [500, 'failed'],
        [401, 'linkRequired'],
        [403, 'linkRequired'],
        [429, 'retryLater'],
        [503, 'retryLater'],
    ])("reports the provider's HTTP %i as %s", async (status, expected) => {
        health.behavior.forcedStatus = status;
        expect(await sendWorkout()).toBe(expected);
    });

    test('succeeds once the provider recovers', async () => {
        server.setFaults({ isHealthServiceFailing: true });
        expect(await sendWorkout()).toBe('failed');
        server.setFaults({ isHealthServiceFailing: false });
        expect(await sendWorkout()).toBe('sent');
    });

    test('reports a dropped connection as retryLater', async () => {
        health.behavior.isDroppingConnections = true;
        const result = await sendWorkout();
        health.behavior.isDroppingConnections = false;
        expect(result).toBe('retryLater');
    });

    test('uses each rotating refresh token once, also for concurrent sends', async () => {
        for (let expiryCount = 0; expiryCount < 2; expiryCount += 1) {
            grant.accessToken = null;
            expect(await Promise.all([1, 2, 3].map(() => sendWorkout()))).toEqual([
                'sent',
                'sent',
                'sent',
            ]);
        }
    });

    test('asks for a new link when the provider has revoked the grant', async () => {
        Object.assign(grant, { accessToken: null, refreshToken: null });
        expect(await sendWorkout()).toBe('linkRequired');
    });

    test("refuses another account's healthToken", async () => {
        expect(await sendWorkout(other)).toBe('linkRequired');
        expect(await listObservations()).toEqual([]);
    });
});

describe('revocation', () => {
    test('follows an unlink', async () => {
        await user.delete('/health/link');
        await server.waitForJobs();
        expect(grant.refreshToken).toBeNull();
        expect(await sendWorkout()).toBe('linkRequired');
    });

    test("follows an account's deletion, for that account only", async () => {
        const deletedUser = await server.signIn();
        await linkHealthService(deletedUser);
        await deletedUser.delete('/account');
        await server.waitForJobs();
        expect(health.grants.at(-1).refreshToken).toBeNull();
        expect(await sendWorkout()).toBe('sent');
    });
});
