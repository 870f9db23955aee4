import { test as base, expect } from '@playwright/test';
import { AppDriver } from './app-driver';

export { expect };

export const test = base.extend({
    app: async ({ page }, provide) => {
        const pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error.message));
        await provide(new AppDriver(page));
        expect(pageErrors).toEqual([]);
    },
});
