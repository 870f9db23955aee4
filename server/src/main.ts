import { parseConfig } from './config/config';
import { startServer } from './start-server';

function waitForShutdownSignal(): Promise<unknown> {
    return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
    const shutdownSignal = waitForShutdownSignal();
    const server = await startServer(parseConfig(process.env));
    await shutdownSignal;
    await server.stop();
}

runServer().catch((error: Error) => {
    console.error(`Server failed: ${error.message}`);
    process.exitCode = 1;
});
