import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { Config } from './config/config';
import { createContext } from './context';
import { assertMigrated } from './database/migrations';
import { createApp } from './http/app';
import { startHttpServer } from './http/http-server';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';

export interface ServerOptions {
    logger?: Logger;
    /** Runs before the routes. */
    middleware?: RequestHandler[];
}

export interface RunningServer {
    port: number;
    /** Resolves on `stop`, or earlier if the job worker hits an unrecoverable error. */
    workerExited: Promise<void>;
    /** Waits for the requests and jobs in progress. */
    stop(): Promise<void>;
}

export async function startServer(
    config: Config,
    { logger = createLogger(config.LOG_LEVEL), middleware = [] }: ServerOptions = {},
): Promise<RunningServer> {
    const context = createContext(config, logger);
    const cleanups = [() => context.db.destroy()];
    async function stop() {
        for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
    }

    try {
        await assertMigrated(context.db);
        const httpServer = await startHttpServer(
            createApp(context, middleware),
            config.PORT,
            config.HOST,
        );
        cleanups.push(httpServer.stop);
        const worker = await startWorker(context);
        cleanups.push(worker.stop);
        logger.info({ port: httpServer.port }, 'Server started');
        return { port: httpServer.port, workerExited: worker.exited, stop };
    } catch (error) {
        await stop();
        throw error;
    }
}
