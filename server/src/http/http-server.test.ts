import { once } from 'node:events';
import { connect } from 'node:net';
import { startHttpServer } from './http-server';

afterEach(() => jest.useRealTimers());

test('closes a connection that never sent a request, without waiting for the timeout', async () => {
    const server = await startHttpServer((_request, response) => response.end(), 0, '127.0.0.1');
    const socket = connect(server.port, '127.0.0.1');
    await once(socket, 'connect');
    // Connections are accepted in order, so this response proves that `socket` was accepted.
    await fetch(`http://127.0.0.1:${server.port}`);

    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    await Promise.all([server.stop(), once(socket, 'close')]);
    expect(socket.closed).toBe(true);
});
