import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { spawnExpo } from './expo-cli';

/** Builds the dev entry for production and serves it, for tests, benchmarks and screenshots. */
export async function startStaticPreview(): Promise<{ url: string; stop: () => Promise<void> }> {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'rubato-preview-'));
    const [exitCode] = await once(
        spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]),
        'exit',
    );
    if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

    const server = express()
        .use(express.static(outputDirectory))
        .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
        .listen(0, '127.0.0.1');
    await once(server, 'listening');
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        async stop() {
            server.close();
            server.closeAllConnections();
            await rm(outputDirectory, { recursive: true });
        },
    };
}
