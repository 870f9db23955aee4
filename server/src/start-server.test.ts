import { MAX_WORKOUT_BODY_BYTES } from '@rubato/contract';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { createApiClient, signInByMail } from '../../dev/server/api-client';
import { createUpload } from '../../dev/server/testing/fixtures';
import { startTestServer } from '../../dev/server/testing/test-server';
import { ROUTES } from './routes';
import { startServer } from './start-server';

let server;
let user;
beforeAll(async () => {
    server = await startTestServer();
    user = await server.signIn();
});
afterAll(() => server.stop());

function postRawUpload(body, headers = {}) {
    return fetch(`${server.url}/workouts`, {
        method: 'POST',
        headers: {
            Authorization: `Bearer ${user.token}`,
            'Content-Type': 'application/json',
            ...headers,
        },
        body,
    });
}

describe('requests', () => {
    test('need a session on every route but the public ones', async () => {
        const client = createApiClient(server.url, { Authorization: 'Bearer unknown' });
        const publicPaths = [];
        for (const { method, path } of ROUTES) {
            if ((await client[method](path)).status !== 401) publicPaths.push(path);
        }
        expect(publicPaths).toEqual([
            '/healthz',
            '/services',
            '/auth/code',
            '/auth/login',
            '/feedback',
        ]);
    });

    test.each([
        [MAX_WORKOUT_BODY_BYTES, 200],
        [MAX_WORKOUT_BODY_BYTES + 1, 413],
    ])('of %i bytes get %i, plain or after gzip inflation', async (byteCount, status) => {
        const body = JSON.stringify(createUpload()).padEnd(byteCount);
        expect((await postRawUpload(body)).status).toBe(status);
        expect((await postRawUpload(gzipSync(body), { 'Content-Encoding': 'gzip' })).status).toBe(
            status,
        );
    });

    test.each([
        ['malformed JSON', '{', {}],
        ['corrupt gzip', '{}', { 'Content-Encoding': 'gzip' }],
        ['another content type', '{}', { 'Content-Type': 'text/plain' }],
    ])('with %s get 400', async (_name, body, headers) => {
        expect((await postRawUpload(body, headers)).status).toBe(400);
    });

    test.each([
        ['/workouts/%E0', 'invalidRequest'],
        ['/workouts?cursor=99999999999', 'invalidRequest'],
        ['/unknown', 'notFound'],
    ])('to %s get %s', async (path, code) => {
        expect((await user.get(path)).body.error.code).toBe(code);
    });

    test('that fail in the database are logged without their data', async () => {
        await server.db.raw(
            `alter table workouts add check (summary->>'title' <> 'Private title')`,
        );
        const upload = createUpload({ title: 'Private title' });
        const { body } = await user.post('/workouts', upload);
        const log = server.logLines.join();
        expect(body.error).toEqual({ code: 'internalError', message: 'Internal server error' });
        expect(log).toContain('violates check constraint');
        for (const value of [upload.summary.id, 'Private title', upload.track.chunks[0].lat[0]]) {
            expect(log).not.toContain(String(value));
        }
    });
});

test('serves an OpenAPI document with every route and its schemas', async () => {
    const { paths } = (await server.anonymous.get('/openapi.json')).body;
    const { summary, track } =
        paths['/workouts'].post.requestBody.content['application/json'].schema.properties;
    expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(ROUTES.length);
    expect(summary.properties.title).toEqual({ type: 'string', maxLength: 100 });
    expect(track.properties.chunks.items.properties.lat).toEqual({
        type: 'array',
        items: { type: 'integer' },
    });
});

test('lists the configured services', async () => {
    expect((await server.anonymous.get('/services')).body).toEqual({
        gameNetworks: ['gameCenter', 'playGames'],
        health: { name: 'Sample Health' },
    });
});

describe('lifecycle', () => {
    function spawnServer(env) {
        return spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
            cwd: __dirname,
            env,
            timeout: 50_000,
        });
    }

    test('runs with the five required settings, and exits with 0 on SIGTERM', async () => {
        const { DATABASE_URL, SMTP_URL, MAIL_FROM, APP_SECRET } = server.config;
        const child = spawnServer({ DATABASE_URL, SMTP_URL, MAIL_FROM, APP_SECRET, PORT: '0' });
        try {
            const [firstLogLine] = await once(child.stdout, 'data');
            const url = `http://127.0.0.1:${JSON.parse(firstLogLine).port}`;
            const client = await signInByMail(url, server.standIns.mail, 'ada@example.com');
            expect((await client.get('/healthz')).body).toEqual({ status: 'ok' });
            expect((await client.get('/services')).body).toEqual({
                gameNetworks: [],
                health: null,
            });
            expect((await client.get('/dev/sign-in-code')).status).toBe(404);
        } finally {
            child.kill('SIGTERM');
        }
        expect(await once(child, 'exit')).toEqual([0, null]);
    });

    test('exits with one line when a setting is missing', async () => {
        const { DATABASE_URL, SMTP_URL, MAIL_FROM } = server.config;
        const child = spawnServer({ DATABASE_URL, SMTP_URL, MAIL_FROM, PORT: '0' });
        const [stderr, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
        expect([stderr, exitCode]).toEqual(['Server failed: APP_SECRET is not set\n', 1]);
    });

    test('finishes a request in progress before it stops', async () => {
        let shutdown;
        function stopDuringRequest(_request, _response, next) {
            shutdown = instance.stop();
            setTimeout(next, 200);
        }
        const instance = await startServer(
            { ...server.config, PORT: 0, LOG_LEVEL: 'silent' },
            { middleware: [stopDuringRequest] },
        );
        const { status } = await createApiClient(`http://127.0.0.1:${instance.port}`).get(
            '/healthz',
        );
        await shutdown;
        expect(status).toBe(200);
    });

    test('refuses to start with pending migrations', async () => {
        const rows = await server.db('knex_migrations').delete('*');
        await expect(startServer({ ...server.config, PORT: 0 })).rejects.toThrow('npm run migrate');
        await server.db('knex_migrations').insert(rows);
    });
});
