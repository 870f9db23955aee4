import { parseConfig } from './config/config';
import { startServer } from './start-server';

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
    return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
    const shutdownSignal = waitForShutdownSignal();
    const server = await startServer(parseConfig(process.env));
    const signal = await Promise.race([shutdownSignal, server.workerExited]);
    await server.stop();
    if (!signal) throw new Error('the job worker stopped unexpectedly; see the log');
}

runServer().catch((error: Error) => {
    console.error(`Server failed: ${error.message}`);
    process.exitCode = 1;
});
