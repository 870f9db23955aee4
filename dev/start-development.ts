import { once } from 'node:events';
import { createServer } from 'node:net';
import { spawnExpo } from './expo-cli';
import { DatabaseUnavailableError, startDevServer, type DevServer } from './server';
import { LOOPBACK_HOST } from './server/loopback';

async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
    const setting = process.env[variableName] || defaultPort;
    const probe = createServer();
    try {
        await once(probe.listen(Number(setting), LOOPBACK_HOST), 'listening');
    } catch (error) {
        const isTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
        const problem = isTaken ? 'is already in use' : 'cannot be used';
        throw new Error(`Port ${setting} ${problem}. Set ${variableName} to a free port.`);
    }
    await once(probe.close(), 'close');
    return Number(setting);
}

/** Null if PostgreSQL cannot be reached. */
async function tryStartServer(port: number): Promise<DevServer | null> {
    try {
        const server = await startDevServer({ port });
        console.log(
            `Server: ${server.url} (sign in with any address; the dev panel shows the code)`,
        );
        return server;
    } catch (error) {
        if (!(error instanceof DatabaseUnavailableError)) throw error;
        console.log(`${error.message}\nUntil then the app runs local-only.`);
        return null;
    }
}

/** Resolves with the exit code once Expo has stopped, by itself or on a signal. */
async function serveApp(port: number, serverUrl = ''): Promise<number> {
    console.log(`Rubato: http://localhost:${port}`);
    const expo = spawnExpo(['start', '--web', '--port', String(port)], {
        EXPO_PUBLIC_DEV_SERVER_URL: serverUrl,
    });
    for (const signal of ['SIGINT', 'SIGTERM'] as const)
        process.on(signal, () => expo.kill(signal));
    const [exitCode] = await once(expo, 'exit');
    return expo.killed ? 0 : (exitCode ?? 1);
}

async function startDevelopment(): Promise<void> {
    const appPort = await readFreePort('APP_PORT', 8081);
    const server = await tryStartServer(await readFreePort('SERVER_PORT', appPort + 1));
    try {
        process.exitCode = await serveApp(appPort, server?.url);
    } finally {
        await server?.stop();
    }
}

startDevelopment().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
