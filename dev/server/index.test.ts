import { DatabaseUnavailableError, startDevServer } from '.';
import { createApiClient } from './api-client';
import { findFreePort } from './loopback';
import { createUpload } from './testing/fixtures';
import { startTestServer } from './testing/test-server';

let server;
beforeAll(async () => {
    server = await startTestServer({ hasSampleRunners: true });
});
afterAll(() => server.stop());
afterEach(() =>
    server.setFaults({ delayMs: 0, isServerFailing: false, isDroppingResponses: false }),
);

test('says how to set DATABASE_URL when PostgreSQL cannot be reached', async () => {
    const databaseUrl = `postgres://user@127.0.0.1:${await findFreePort()}/rubato`;
    const error = await startDevServer({ databaseUrl }).catch((reason) => reason);
    expect(error).toBeInstanceOf(DatabaseUnavailableError);
    expect(error.message).toContain('set DATABASE_URL');
});

test('returns the latest sign-in code, overall or by address', async () => {
    await server.anonymous.post('/auth/code', { email: 'first@example.com' });
    await server.anonymous.post('/auth/code', { email: 'second@example.com' });
    const latest = await server.anonymous.get('/dev/sign-in-code');
    const first = await server.anonymous.get('/dev/sign-in-code?email=First@example.com');
    expect(latest.body.email).toBe('second@example.com');
    expect((await server.anonymous.post('/auth/login', first.body)).body.account.email).toBe(
        'first@example.com',
    );
});

test.each(['gameCenter', 'playGames'])(
    'issues a %s proof whose friends are sample runners',
    async (network) => {
        const user = await server.signIn();
        const proof = await server.anonymous.post('/dev/game-network-proof', {
            network,
            playerName: 'preview',
        });
        await user.post('/game-networks', proof.body);
        const { body } = await user.get('/leaderboard?board=best5k&scope=friends');
        expect(body.entries.map((entry) => entry.displayName)).toEqual([
            'Mei Tanaka',
            'Priya Nair',
        ]);
    },
);

test('fails API requests on demand, while the control routes keep working', async () => {
    await server.anonymous.patch('/dev/faults', { isServerFailing: true });
    expect((await server.anonymous.get('/services')).status).toBe(500);
    expect((await server.anonymous.get('/dev/faults')).body.isServerFailing).toBe(true);
});

test('delays API requests on demand', async () => {
    server.setFaults({ delayMs: 200 });
    const startMs = Date.now();
    await server.anonymous.get('/services');
    expect(Date.now() - startMs).toBeGreaterThan(190);
});

test('drops a response after handling its request', async () => {
    const user = await server.signIn();
    server.setFaults({ isDroppingResponses: true });
    await expect(user.post('/workouts', createUpload())).rejects.toThrow('fetch failed');
    server.setFaults({ isDroppingResponses: false });
    expect((await user.get('/workouts')).body.changes).toHaveLength(1);
});

test.each([
    ['http://localhost:8081', 'http://localhost:8081'],
    ['https://example.com', null],
])('answers origin %s with Access-Control-Allow-Origin %s', async (origin, expected) => {
    const { headers } = await createApiClient(server.url, { Origin: origin }).get('/services');
    expect(headers.get('access-control-allow-origin')).toBe(expected);
});

test('keeps sessions across a restart', async () => {
    const user = await server.signIn();
    await server.restart();
    expect((await user.get('/account')).status).toBe(200);
});

test('does not duplicate the sample data on a second start', async () => {
    const user = await server.signIn();
    const path = '/leaderboard?board=totalDistance&scope=global';
    const { body: expected } = await user.get(path);
    const second = await startDevServer({
        databaseUrl: server.config.DATABASE_URL,
        env: { LOG_LEVEL: 'silent' },
    });
    await second.stop();
    expect(expected.entries).toHaveLength(6);
    expect((await user.get(path)).body).toEqual(expected);
});
