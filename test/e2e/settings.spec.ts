import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
    await app.open();
    await app.openTab('Settings');
});

test('settings survive a restart', async ({ app, page }) => {
    await app.getByRole('switch', 'Auto-pause').click();
    await app.getByRole('radio', 'Light').click();
    await app.getButton(/^Units and weight/).click();
    await app.getByRole('textbox', 'Weight (kg)').fill('72,5');
    await app.getByRole('radio', 'Miles').click();
    await app.getButton('Save').click();
    await expect(page).toHaveURL(/settings$/);

    await page.reload();

    await expect(app.getText('Miles · 72.5 kg')).toBeVisible();
    await expect(app.getByRole('switch', 'Auto-pause')).not.toBeChecked();
    await expect(app.getByRole('heading', 'Settings')).toHaveCSS('color', 'rgb(10, 10, 10)');
});

test('an invalid weight stays in its field, with an error', async ({ app }) => {
    await app.getButton(/^Units and weight/).click();
    await app.getByRole('textbox', 'Weight (kg)').fill('725');
    await app.getButton('Save').click();

    await expect(app.getByRole('alert')).toHaveText('Weight must be 20–300 kg');
    await expect(app.getByRole('textbox', 'Weight (kg)')).toHaveValue('725');
});

test('the voice settings decide what a workout says', async ({ app }) => {
    await app.getButton(/^Voice cues/).click();
    await app.getByRole('radio', '5 min').click();
    for (const label of ['Distance', 'Pace', 'Ahead or behind', 'Behind and back on pace'])
        await app.getText(label).click();
    await app.getButton('Back').click();
    await app.openTab('Home');
    await app.startWorkout();
    await app.page.waitForFunction(() => !window.rubato.services.voice.isSpeaking);

    await app.moveRunner(2, 300);

    await expect
        .poll(async () => (await app.getSpokenTexts()).slice(1))
        .toEqual([expect.stringMatching(/^Time\W+5 minutes\.$/)]);
});

test('the music slows no further than the minimum rate', async ({ app }) => {
    await app.getButton(/^Music slowdown/).click();
    const slider = app.getByRole('slider', 'Minimum rate');
    const { width, height } = await slider.boundingBox();
    await slider.dragTo(slider, { targetPosition: { x: 0.8 * width, y: height / 2 } });
    await app.getButton('Back').click();
    await app.openTab('Home');
    await app.startWorkout();

    await app.moveRunner(1.5, 180);

    await expect(app.getByRole('group', 'Playback rate: 0.90×')).toBeVisible();
});
