import { test as base, expect } from '@playwright/test';
import { AppDriver } from './app-driver';

export { expect };

export const test = base.extend({
    app: async ({ page }, provide) => {
        const pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error.message));
        // Local-only by default, even if APP_URL is an app that `npm run dev` gave a server.
        await page.addInitScript(() => {
            if (window === window.top) localStorage['dev.serverUrl'] ??= '';
        });
        await provide(new AppDriver(page));
        expect(pageErrors).toEqual([]);
    },
});
