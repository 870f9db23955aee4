import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { AppDriver } from './app-driver';

/** An `AppDriver` whose app talks to `server`, a running dev server. */
export class ServerAppDriver extends AppDriver {
    constructor(page, server, email = `${randomUUID().slice(0, 8)}@example.com`) {
        super(page);
        this.server = server;
        this.email = email;
    }

    async open(initialState) {
        await this.page.addInitScript((url) => {
            if (window === window.top) localStorage.setItem('dev.serverUrl', url);
        }, this.server.url);
        await super.open(initialState);
    }

    async openSetting(title) {
        await this.openTab('Settings');
        await this.getButton(new RegExp(`^${title}`)).click();
    }

    async requestCode(typedEmail = this.email) {
        await this.getByRole('textbox', 'Email').fill(typedEmail);
        await this.getButton('Send code').click();
        await expect(this.getByRole('textbox', 'Code')).toBeVisible();
        return this.server.standIns.mail.findLatestSignInCode(this.email).code;
    }

    async submitCode(code) {
        await this.getByRole('textbox', 'Code').fill(code);
        await this.getButton('Sign in').click();
    }

    /** Starts on any tab. Ends on Settings, or on the offer to upload local workouts. */
    async signIn() {
        await this.openSetting('Sign in');
        await this.submitCode(await this.requestCode());
        await expect(this.getByRole('textbox', 'Code')).toBeHidden();
    }

    /** Starts on any tab, and ends on the health service's page. */
    async answerHealthConsent(answer = 'Allow') {
        await this.openSetting('Health service');
        await this.getButton('Link').click();
        await this.page.frameLocator('dialog iframe').getByRole('button', { name: answer }).click();
    }

    async confirmDialog(label) {
        await this.root.getByRole('alertdialog').getByRole('button', { name: label }).click();
    }

    async setOnline(isOnline) {
        await this.page.evaluate(
            (value) => window.rubato.phone.network.setConnected(value),
            isOnline,
        );
    }
}
