import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../../dev/server/api-client';
import { startTestServer } from '../../../dev/server/testing/test-server';
import { startServer } from '../start-server';

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

async function requestCode(email = `${randomUUID()}@example.com`) {
    await server.anonymous.post('/auth/code', { email });
    return server.standIns.mail.findLatestSignInCode(email);
}

function logIn(credentials) {
    return server.anonymous.post('/auth/login', credentials);
}

function submitWrongCodes({ email, code }, count) {
    const wrongCode = code === '000000' ? '000001' : '000000';
    return Promise.all(Array.from({ length: count }, () => logIn({ email, code: wrongCode })));
}

describe('sign-in codes', () => {
    test('ignores letter case and spaces in the address and the code', async () => {
        const { account } = await server.signIn('ada@example.com');
        const { code } = await requestCode('  Ada@Example.COM ');
        const { body } = await logIn({
            email: 'ADA@example.com ',
            code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
        });
        expect(body.account).toEqual(account);
    });

    test('reports an address that the mail server rejects', async () => {
        const { body } = await server.anonymous.post('/auth/code', {
            email: 'ada@example.invalid',
        });
        expect(body.error.code).toBe('undeliverableEmail');
    });

    test('accepts a code once, also when submitted concurrently', async () => {
        const credentials = await requestCode();
        const responses = await Promise.all([1, 2, 3].map(() => logIn(credentials)));
        expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    });

    test.each([
        [4, 200],
        [5, 400],
    ])(
        'after %i concurrent wrong attempts, answers the right code with %i',
        async (count, status) => {
            const credentials = await requestCode();
            await submitWrongCodes(credentials, count);
            expect((await logIn(credentials)).status).toBe(status);
        },
    );

    test.each([
        [570, 200],
        [601, 400],
    ])('answers a code that is %i s old with %i', async (ageS, status) => {
        const credentials = await requestCode();
        await server.db.raw(
            'update sign_in_codes set expires_at = expires_at - make_interval(secs => ?)',
            [ageS],
        );
        expect((await logIn(credentials)).status).toBe(status);
    });

    test("rejects another address's code", async () => {
        const { code } = await requestCode();
        const { body } = await logIn({ email: 'other@example.com', code });
        expect(body.error.code).toBe('invalidCode');
    });

    test('answers the same for an address with and without an account', async () => {
        await server.signIn('known@example.com');
        async function collectResponses(email) {
            const codeResponse = await server.anonymous.post('/auth/code', { email });
            const [loginResponse] = await submitWrongCodes(
                server.standIns.mail.findLatestSignInCode(email),
                1,
            );
            return [codeResponse, loginResponse].map(({ status, body }) => ({ status, body }));
        }
        expect(await collectResponses('known@example.com')).toEqual(
            await collectResponses('unknown@example.com'),
        );
    });

    test.each(['', 'ada', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
        'rejects the address %j',
        async (email) => {
            const { body } = await server.anonymous.post('/auth/code', { email });
            expect(body.error).toEqual({
                code: 'invalidRequest',
                message: expect.stringContaining('body.email'),
            });
        },
    );

    test('answers 503 while the mail server rejects mail', async () => {
        server.standIns.mail.behavior.isRejecting = true;
        const { status } = await server.anonymous.post('/auth/code', { email: 'ada@example.com' });
        server.standIns.mail.behavior.isRejecting = false;
        expect(status).toBe(503);
    });

    test('stores and logs neither codes nor tokens', async () => {
        const user = await server.signIn();
        await user.get('/account');
        const { code } = await requestCode();
        const text = (await server.dumpDatabase()) + server.logLines.join();
        expect(text).toContain('/account');
        expect(text).not.toContain(user.token);
        expect(text).not.toMatch(new RegExp(`\\b${code}\\b`));
    });
});

describe('sessions', () => {
    function ageSessions(user, dayCount) {
        return server.db.raw(
            'update sessions set renewed_at = renewed_at - make_interval(days => ?) where user_id = ?',
            [dayCount, user.account.id],
        );
    }

    test('signing out revokes only that session', async () => {
        const phone = await server.signIn('two@example.com');
        const tablet = await server.signIn('two@example.com');
        await phone.post('/auth/logout');
        expect((await phone.get('/account')).status).toBe(401);
        expect((await tablet.get('/account')).status).toBe(200);
    });

    test('expires after a year without use', async () => {
        const user = await server.signIn();
        await ageSessions(user, 366);
        expect((await user.get('/account')).status).toBe(401);
    });

    test('is renewed by use', async () => {
        const user = await server.signIn();
        await ageSessions(user, 300);
        await user.get('/account');
        await ageSessions(user, 300);
        expect((await user.get('/account')).status).toBe(200);
    });
});

describe('rate limits', () => {
    const instances = [];
    beforeEach(() => server.db('rate_limits').delete());
    afterEach(() => Promise.all(instances.splice(0).map((instance) => instance.stop())));

    /** Starts another server on the same database. Returns a function that requests a code. */
    async function startInstance(settings) {
        const instance = await startServer({
            ...server.config,
            PORT: 0,
            LOG_LEVEL: 'silent',
            ...settings,
        });
        instances.push(instance);
        return (ip, email = `${randomUUID()}@example.com`) =>
            createApiClient(`http://127.0.0.1:${instance.port}`, { 'X-Forwarded-For': ip }).post(
                '/auth/code',
                { email },
            );
    }

    test('limits codes by address, across servers', async () => {
        const postToFirst = await startInstance({ RATE_LIMIT_PER_EMAIL: 1 });
        const postToSecond = await startInstance({ RATE_LIMIT_PER_EMAIL: 1 });
        await postToFirst('192.0.2.1', 'limit@example.com');
        const { status, headers } = await postToSecond('192.0.2.2', 'LIMIT@example.com');
        expect(status).toBe(429);
        expect(Number(headers.get('retry-after'))).toBeGreaterThan(3500);
    });

    test('ignores X-Forwarded-For by default', async () => {
        const postFrom = await startInstance({ RATE_LIMIT_PER_IP: 1 });
        await postFrom('192.0.2.1');
        expect((await postFrom('192.0.2.2')).status).toBe(429);
    });

    test('limits by the forwarded IPv4 address or IPv6 prefix behind a trusted proxy', async () => {
        const postFrom = await startInstance({ RATE_LIMIT_PER_IP: 1, TRUSTED_PROXY_COUNT: 1 });
        const statuses = [];
        for (const ip of [
            '192.0.2.1',
            '192.0.2.2',
            '::ffff:192.0.2.1',
            '2001:db8::1',
            '2001:db8::2',
        ]) {
            statuses.push((await postFrom(ip)).status);
        }
        expect(statuses).toEqual([204, 204, 429, 204, 429]);
    });
});
