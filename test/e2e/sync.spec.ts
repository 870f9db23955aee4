import { TARGET_SPEED_MPS } from './support/app-driver';
import { ServerAppDriver } from './support/server-driver';
import { expect, test } from './support/server-fixtures';

test('acceptance 9: a workout saved offline is pending, and is sent after reconnecting', async ({
    app,
    server,
}) => {
    await app.open();
    await app.signIn();
    await app.setOnline(false);
    await app.openTab('Home');
    await app.startWorkout();
    await app.moveRunner(TARGET_SPEED_MPS, 120);
    await app.finishWorkout();
    await expect(app.getText(/submitted when you’re back online/)).toBeVisible();
    await app.getButton('Save').click();
    await app.getButton('Back').click();
    await expect(app.getText('Sync pending')).toBeVisible();

    await app.setOnline(true);
    await expect(app.getText('Sent')).toBeVisible();
    const { body } = await (await server.signIn(app.email)).get('/workouts');
    expect(body.changes).toMatchObject([{ state: 'stored', summary: { movingTimeS: 120 } }]);
});

test('acceptance 11: HTTP 500 from the health service shows failed, and Resend succeeds', async ({
    app,
    server,
}) => {
    await app.open();
    await app.signIn();
    await app.answerHealthConsent();
    await expect(app.getText('Linked')).toBeVisible();
    await app.getButton('Back').click();
    server.setFaults({ isHealthServiceFailing: true });
    await app.openTab('Home');
    await app.recordWorkout();
    await expect(app.getByRole('group', 'Health service')).toContainText('Failed');
    await expect(app.getByRole('group', 'Cloud copy')).toContainText('Sent');

    server.setFaults({ isHealthServiceFailing: false });
    await app.getButton('Resend').click();
    await expect(app.getByRole('group', 'Health service')).toContainText('Sent');
    expect(await server.standIns.health.listObservations()).toHaveLength(1);
});

test('signing in on a fresh browser profile brings the history back', async ({
    app,
    server,
    browser,
}) => {
    await app.open({ time: '2027-03-06T23:10:00Z' });
    await app.recordWorkout();
    await app.getButton('Back').click();
    await app.signIn();
    await app.getButton('Upload').click();
    await app.openTab('History');
    await expect(app.getText('Sent')).toBeVisible();

    const newApp = new ServerAppDriver(await browser.newPage(), server, app.email);
    await newApp.open();
    await newApp.signIn();
    await newApp.openTab('History');
    await expect(newApp.getText('Night run')).toBeVisible();
    await newApp.openTab('Achievements');
    await expect(newApp.getText(/^Earned .*2027/)).toBeVisible();
    await newApp.page.close();
});
