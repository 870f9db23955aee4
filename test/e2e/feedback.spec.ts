import { expect, test } from './support/server-fixtures';

const TEXT = 'The voice is too quiet on my headphones.';

test('mails feedback and its log to the operator, with no account', async ({ app, server }) => {
    await app.open();
    await app.openSetting('Feedback');
    await app.getByRole('textbox', 'Your message').fill(TEXT);
    await app.getByRole('switch', 'Attach a log').click();
    await app.getButton('Send').click();

    await expect(app.getByRole('group', TEXT)).toContainText('Sent');
    await expect
        .poll(() => server.standIns.mail.messages.find(({ text }) => text.includes(TEXT)))
        .toMatchObject({ attachments: [{ filename: 'log.txt' }] });
});

test('refuses a message that is too short, and asks before discarding it', async ({ app }) => {
    await app.open();
    await app.openSetting('Feedback');
    await app.getByRole('textbox', 'Your message').fill('Too quiet');
    await app.getButton('Send').click();
    await expect(app.getText('Write 10 to 2000 characters. This has 9.')).toBeVisible();

    await app.getButton('Back').click();
    await app.confirmDialog('Keep');
    await expect(app.getByRole('textbox', 'Your message')).toHaveValue('Too quiet');
});
