import { NO_FAULTS } from '../../../dev/server/faults';
import { startTestServer } from '../../../dev/server/testing/test-server';
import { test as base } from './fixtures';
import { ServerAppDriver } from './server-driver';

export { expect } from './fixtures';

/** Its `app` talks to the real server. Faults apply to a whole server, so each worker has its own. */
export const test = base.extend({
    server: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured argument.
        async ({}, provide) => {
            const server = await startTestServer({ hasSampleRunners: true });
            await provide(server);
            await server.stop();
        },
        { scope: 'worker' },
    ],
    app: async ({ app, server }, provide) => {
        await provide(new ServerAppDriver(app.page, server));
        server.setFaults(NO_FAULTS);
    },
});
