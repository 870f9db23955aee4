import { APP_REDIRECT_URL } from '@rubato/contract';
import cors from 'cors';
import { parseConfig } from '../../server/src/config/config';
import type { Environment } from '../../server/src/config/settings';
import { startServer, type ServerOptions } from '../../server/src/start-server';
import { signInByMail } from './api-client';
import { AUTH_RETURN_PATH, createControlRouter } from './control-routes';
import { prepareDatabase, type DatabaseOptions } from './database';
import { createFaultInjector } from './faults';
import { findFreePort, LOOPBACK_HOST } from './loopback';
import { seedSampleRunners, type SampleRunner } from './sample-runners';
import { startStandIns, type StandIns } from './stand-ins';

export { DatabaseUnavailableError } from './database';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const DEVELOPMENT_ENV = {
    HOST: LOOPBACK_HOST,
    // Fixed, so that sessions survive a restart.
    APP_SECRET: 'development-secret-for-loopback-use-only',
    MAIL_FROM: 'Rubato <hello@rubato.example>',
    LOG_LEVEL: 'warn',
    RATE_LIMIT_PER_EMAIL: '100000',
    RATE_LIMIT_PER_IP: '100000',
    RATE_LIMIT_PER_ACCOUNT: '100000',
};

export interface DevServerOptions extends DatabaseOptions, Pick<ServerOptions, 'logger'> {
    /** Defaults to a free port. */
    port?: number;
    /** Defaults to true. */
    hasSampleRunners?: boolean;
    /** Overrides of the server's settings. */
    env?: Environment;
}

async function startApi(databaseUrl: string, standIns: StandIns, options: DevServerOptions) {
    const port = options.port || (await findFreePort());
    const url = `http://${LOOPBACK_HOST}:${port}`;
    const previewRedirectUrls = [url, `http://localhost:${port}`].map(
        (origin) => origin + AUTH_RETURN_PATH,
    );
    const config = parseConfig({
        ...DEVELOPMENT_ENV,
        ...standIns.env,
        DATABASE_URL: databaseUrl,
        PORT: String(port),
        HEALTH_REDIRECT_URLS: [APP_REDIRECT_URL, ...previewRedirectUrls].join(),
        ...options.env,
    });

    const sampleRunners: SampleRunner[] = [];
    const faultInjector = createFaultInjector(standIns);
    const serverOptions = {
        logger: options.logger,
        middleware: [
            cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: 'Retry-After' }),
            createControlRouter(standIns, sampleRunners),
            faultInjector.router,
        ],
    };
    let server = await startServer(config, serverOptions);
    return {
        url,
        config,
        sampleRunners,
        setFaults: faultInjector.setFaults,
        signIn: (email: string) => signInByMail(url, standIns.mail, email),
        /** Keeps the port, the database and the stand-ins. */
        async restart() {
            await server.stop();
            server = await startServer(config, serverOptions);
        },
        stop: () => server.stop(),
    };
}

/**
 * Starts the real server on loopback, with a stand-in for each outside service.
 * Throws `DatabaseUnavailableError` if PostgreSQL cannot be reached.
 */
export async function startDevServer(options: DevServerOptions = {}) {
    const database = await prepareDatabase(options);
    const resources = [{ stop: database.stop }];
    async function stop() {
        for (const resource of resources.splice(0).reverse()) await resource.stop();
    }

    try {
        const standIns = await startStandIns();
        resources.push(standIns);
        const api = await startApi(database.url, standIns, options);
        resources.push(api);
        if (options.hasSampleRunners ?? true) {
            api.sampleRunners.push(...(await seedSampleRunners(api.url, standIns)));
        }
        return { ...api, standIns, stop };
    } catch (error) {
        await stop();
        throw error;
    }
}
export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
