import type { RequestListener } from 'node:http';
import { startHttpServer } from '../../server/src/http/http-server';

export const LOOPBACK_HOST = '127.0.0.1';

export async function listenOnLoopback(listener: RequestListener) {
    const { port, stop } = await startHttpServer(listener, 0, LOOPBACK_HOST);
    return { url: `http://${LOOPBACK_HOST}:${port}`, port, stop };
}

export async function findFreePort(): Promise<number> {
    const { port, stop } = await listenOnLoopback((_request, response) => response.end());
    await stop();
    return port;
}
