import { test as localOnlyTest } from './support/fixtures';
import { expect, test } from './support/server-fixtures';

test('signs in from Onboarding, with input as people type it', async ({ app }) => {
    await app.open({ profile: { isOnboarded: false } });
    await app.getButton('Sign in').click();
    await app.getByRole('textbox', 'Email').fill('ana@');
    await app.getButton('Send code').click();
    await expect(app.getText(/^Enter an email address/)).toBeVisible();

    const code = await app.requestCode(` ${app.email.toUpperCase()} `);
    await app.submitCode(code === '000000' ? '111111' : '000000');
    await expect(app.getText(/^That code is wrong/)).toBeVisible();
    await app.submitCode(`${code.slice(0, 3)} ${code.slice(3)}`);
    await expect(app.getText(`Signed in as ${app.email}`)).toBeVisible();
});

test('keeps a typed display name until the server has accepted it', async ({ app, server }) => {
    await app.open();
    await app.signIn();
    await app.openSetting('Account');
    server.setFaults({ isServerFailing: true });
    await app.getByRole('textbox', 'Display name').fill(' Ana  Lima ');
    await app.getButton('Save name').click();
    await expect(app.getText(/^Something went wrong/)).toBeVisible();

    server.setFaults({ isServerFailing: false });
    await app.getButton('Save name').click();
    await expect(app.getByRole('textbox', 'Display name')).toHaveValue('Ana Lima');
});

test('deletes the account', async ({ app, server }) => {
    await app.open();
    await app.signIn();
    await app.openSetting('Account');
    await app.getButton('Delete account').click();
    await app.confirmDialog('Delete account');
    await expect(app.getButton('Sign in')).toBeVisible();
    expect(await server.db('users').where({ email: app.email })).toEqual([]);
});

localOnlyTest('says that it is local-only when it has no server address', async ({ app }) => {
    await app.open();
    await app.openTab('Settings');
    await expect(app.getText('Local-only')).toBeVisible();
    await expect(app.getButton(/^Sign in/)).toBeHidden();
});
