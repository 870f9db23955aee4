import { exposeAudioElements, getPlaybackRate } from './support/audio-probe';
import { expect, test } from './support/fixtures';

test('acceptance 1: with location denied, Start is disabled and settings are offered', async ({
    app,
    page,
}) => {
    await app.open({ permissions: { location: 'denied' } });
    await app.moveRunner(0, 5);

    await expect(app.getText('Location needed')).toBeVisible();
    await expect(app.getButton('Start')).toBeDisabled();
    await app.getButton('Open settings').click();
    expect(await page.evaluate(() => window.rubato.phone.permissions.settingsOpenCount)).toBe(1);
});

test('acceptance 2: 5 km in 5 minutes is too fast, and creates no workout', async ({
    app,
    page,
}) => {
    await app.open();
    await app.getByRole('radio', 'Custom').click();
    await app.getByRole('textbox', 'Custom distance (km)').fill('5');
    await app.setTargetTime(0, 5, 0);
    await app.acquireSignal();
    await app.getButton('Start').click();

    await expect(app.getText('Target too fast')).toBeVisible();
    expect(
        await page.evaluate(() =>
            window.rubato.phone.ports.storage.openStore('live-workout').listKeys(),
        ),
    ).toEqual([]);
});

for (const [permissions, message, action] of [
    [{ isLocationServiceOn: false }, 'Location is off', 'Turn on location'],
    [{ isLocationPrecise: false }, 'Precise location needed', 'Open settings'],
    [
        { backgroundLocation: 'denied' },
        'Tracking may stop when Rubato is in the background.',
        'Open settings',
    ],
    [{ notifications: 'denied' }, 'Notifications are off', 'Open settings'],
]) {
    test(`${JSON.stringify(permissions)} has its message and its way out`, async ({ app }) => {
        await app.open({ permissions });
        await expect(app.getText(message)).toBeVisible();
        await expect(app.getButton(action)).toBeVisible();
    });
}

test('a weak signal disables Start and says why', async ({ app, page }) => {
    await app.open();
    await page.evaluate(() => (window.rubato.phone.runner.noiseName = 'indoors'));
    await app.acquireSignal();
    await expect(app.getText(/Start needs 30 m or better/)).toBeVisible();
    await expect(app.getButton('Start')).toBeDisabled();
});

test('each activity remembers its last goal across a restart', async ({ app, page }) => {
    await app.open();
    await app.getByRole('radio', 'Cycle').click();
    await app.getByRole('radio', 'Custom').click();
    await app.getByRole('textbox', 'Custom distance (km)').fill('12,5');
    await app.startWorkout();
    await app.finishWorkout();
    await app.root.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();
    await page.reload();

    await expect(app.getByRole('textbox', 'Custom distance (km)')).toHaveValue('12.5');
    await expect(app.getText('20.0 km/h')).toBeVisible();
    await app.getByRole('radio', 'Run').click();
    await expect(app.getByRole('radio', '5 km')).toBeChecked();
});

test('"Hear it" slows the real player and recovers', async ({ app, page }) => {
    await exposeAudioElements(page);
    await app.open();
    await app.getButton('Hear it').click();
    await expect.poll(() => getPlaybackRate(page), { intervals: [200] }).toBe(0.75);
    await expect.poll(() => getPlaybackRate(page), { intervals: [200] }).toBe(1);
});

test('tracks play in the order that they were picked and moved', async ({ app }) => {
    await app.open();
    await app.getButton(/^Change music/).click();
    await app.getByRole('radio', 'Add music').click();
    await app.getByRole('checkbox', /Night Drive/).click();
    await app.getByRole('textbox', 'Search music').fill('cafe');
    await app.getByRole('checkbox', /Café au Lait/).click();
    await app.getByRole('radio', 'Playlist').click();
    await app.getButton('Move Café au Lait up').click();
    await app.getButton('Back').click();
    await app.startWorkout();

    await expect(app.getText('Café au Lait')).toBeVisible();
    await app.getButton('Skip track').click();
    await expect(app.getText('Night Drive')).toBeVisible();
});

test('with no library, a beat is one tap away', async ({ app }) => {
    await app.open({ permissions: { musicLibrary: 'denied' } });
    await expect(app.getText('Voice only')).toBeVisible();
    await app.getButton('Add a beat').click();
    await expect(app.getText('Night Drive')).toBeVisible();
});
