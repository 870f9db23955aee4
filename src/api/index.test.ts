import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { createBackend } from '.';
import { listenOnLoopback } from '../../dev/server/loopback';
import { createUpload } from '../../dev/server/testing/fixtures';
import { FakeNetwork } from '../../dev/stand-ins/fake-system';
import { createPhoneAdapter } from '../../dev/stand-ins/phone-networking';

const servers = [];

async function connectTo(listener) {
    const server = await listenOnLoopback(listener);
    servers.push(server);
    return createBackend(` ${server.url}/ `, createPhoneAdapter(new FakeNetwork())).bindToken(
        'token',
    );
}

afterAll(() => Promise.all(servers.map((server) => server.stop())));

test.each([undefined, '', ' '])('is null for the address %p', (serverUrl) => {
    expect(createBackend(serverUrl)).toBeNull();
});

test('sends the bearer token, with a timeout of 10 s', async () => {
    const adapter = jest.fn(async () => ({ status: 204 }));
    await createBackend('https://rubato.example', adapter).bindToken('token').signOut();
    expect(adapter.mock.calls[0][0]).toMatchObject({
        timeout: 10_000,
        headers: { Authorization: 'Bearer token' },
    });
});

test.each([200, 401, 404, 502])(
    "takes a proxy's page with status %i for unreachable",
    async (status) => {
        const session = await connectTo((_request, response) =>
            response.writeHead(status).end('<html>'),
        );
        await expect(session.signOut()).rejects.toMatchObject({ code: 'unreachable' });
        await expect(session.fetchAccount()).rejects.toMatchObject({ code: 'unreachable' });
    },
);

test('sends a 24-hour workout in a body that 1 Mbit/s carries within the timeout', async () => {
    const upload = createUpload({ movingTimeS: 24 * 3600 });
    let body;
    const session = await connectTo(async (request, response) => {
        body = await buffer(request);
        response.end(JSON.stringify({ state: 'deleted', id: upload.summary.id }));
    });
    await session.uploadWorkout(upload);
    expect((body.length * 8) / 1e6).toBeLessThan(10);
    expect(gunzipSync(body).toString()).toBe(JSON.stringify(upload));
});
