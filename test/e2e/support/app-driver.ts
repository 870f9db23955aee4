import { expect } from '@playwright/test';

export const TARGET_SPEED_MPS = 5000 / 1800;

const ALL_GRANTED = {
    location: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
    musicLibrary: 'granted',
};

/** Uses the app through its screens, and moves the simulated world around it. */
export class AppDriver {
    constructor(page) {
        this.page = page;
        this.root = page.locator('#root');
    }

    /** Opens a fresh install with a perfect signal and a stopped clock. */
    async open({ profile = {}, permissions = {}, time = '2027-03-06T09:00:00Z' } = {}) {
        await this.page.goto(process.env.APP_URL);
        await this.page.waitForFunction(() => window.rubato);
        await this.page.evaluate(
            async (initialState) => {
                const { phone, services } = window.rubato;
                Object.assign(phone.clock, { timeScale: 0, timeMs: Date.parse(initialState.time) });
                Object.assign(phone.permissions.state, initialState.permissions);
                phone.runner.noiseName = 'none';
                // Lets the simulated receiver's error decay.
                for (let second = 0; second < 30; second += 1) phone.runner.advanceOneSecond(0);
                services.profile.updateProfile(initialState.profile);
                await services.permissions.refreshState();
            },
            {
                profile: { isOnboarded: true, ...profile },
                permissions: { ...ALL_GRANTED, ...permissions },
                time,
            },
        );
    }

    getByRole(role, name) {
        return this.root.getByRole(role, { name, exact: true });
    }

    getButton(name) {
        return this.getByRole('button', name);
    }

    getText(text) {
        return this.root.getByText(text, { exact: true }).filter({ visible: true });
    }

    async openTab(name) {
        await this.getByRole('tab', name).click();
    }

    async setTargetTime(hours, minutes, seconds) {
        await this.getByRole('textbox', 'Hours').fill(String(hours));
        await this.getByRole('textbox', 'Minutes').fill(String(minutes));
        await this.getByRole('textbox', 'Seconds').fill(String(seconds));
    }

    async acquireSignal() {
        await this.page.waitForFunction(() => window.rubato.phone.location.isReceiverOn);
        await this.moveRunner(0, 1);
    }

    async startWorkout() {
        await this.acquireSignal();
        await this.getButton('Start').click();
        await expect(this.getButton('Hold to finish')).toBeVisible();
    }

    async moveRunner(speedMps, durationS) {
        await this.page.evaluate(
            (leg) => {
                window.rubato.phone.speedMps = leg.speedMps;
                window.rubato.phone.clock.skipSeconds(leg.durationS);
            },
            { speedMps, durationS },
        );
    }

    async finishWorkout() {
        await this.getButton('Hold to finish').hover();
        await this.page.mouse.down();
        await expect(this.getButton('Save')).toBeVisible();
        await this.page.mouse.up();
    }

    /** Runs the default goal for `durationS` on pace, and saves it. */
    async recordWorkout(durationS = 120) {
        await this.startWorkout();
        await this.moveRunner(TARGET_SPEED_MPS, durationS);
        await this.finishWorkout();
        await this.getButton('Save').click();
    }

    getSpokenTexts() {
        return this.page.evaluate(() => window.rubato.phone.spokenTexts);
    }
}
