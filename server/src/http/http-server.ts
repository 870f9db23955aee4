import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** Longer than the usual 60 s of a load balancer, which must be the side that closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export async function startHttpServer(listener: RequestListener, port: number, host?: string) {
    const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
    const sockets = new Set<Socket>();
    server.on('connection', (socket) => {
        sockets.add(socket);
        socket.once('close', () => sockets.delete(socket));
    });
    await once(server.listen(port, host), 'listening');

    async function stop(): Promise<void> {
        // Browsers and proxies connect ahead of a request, and Node does not count that as idle.
        for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
        // close() ends only the connections that are idle at the time of the call.
        const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
        const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
        await once(server.close(), 'close');
        clearInterval(idleCheck);
        clearTimeout(timeout);
    }

    return { port: (server.address() as AddressInfo).port, stop };
}
