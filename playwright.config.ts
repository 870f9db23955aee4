import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './scripts/chromium';

export default defineConfig({
    testDir: 'test/e2e',
    testMatch: '*.spec.ts',
    globalSetup: './test/e2e/support/global-setup.ts',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        timezoneId: 'UTC',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: findChromiumPath(),
            // Software GPU emulation costs more than it saves.
            args: ['--disable-gpu', '--autoplay-policy=no-user-gesture-required'],
        },
    },
});
