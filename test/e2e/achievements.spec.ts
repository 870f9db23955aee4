import { expect, test } from './support/fixtures';

function getTile(app, name) {
    return app.root.getByRole('listitem').filter({ hasText: name });
}

async function operateDevPanel(page, operateControls) {
    const toggle = page.getByRole('button', { name: /Dev$/ });
    await toggle.click();
    await page.getByRole('button', { name: 'Date, place and history' }).click();
    await operateControls();
    await toggle.click();
}

test.beforeEach(({ app }) => app.open());

test('acceptance 8: a start at 23:10 earns Night Owl once, with that date', async ({
    app,
    page,
}) => {
    // In UTC it is already 7 March.
    await operateDevPanel(page, async () => {
        await page.getByRole('combobox', { name: 'Place' }).selectOption('New York');
        await page.getByLabel('Set the clock to').fill('2027-03-06 23:10');
        await page.keyboard.press('Enter');
    });
    await app.startWorkout();
    await app.moveRunner(3, 90);
    await app.finishWorkout();
    await expect(app.getText('Night Owl')).toBeVisible();
    await app.getButton('Save').click();
    await expect(app.getText('Sat 6 Mar 2027, 23:10')).toBeVisible();

    await app.getButton('Back').click();
    await page.evaluate(() => (window.rubato.phone.clock.timeMs += 24 * 3_600_000));
    await app.openTab('Home');
    await app.recordWorkout();
    await app.getButton('Back').click();
    await app.openTab('Achievements');

    await expect(getTile(app, 'Night Owl')).toContainText('Earned 6 Mar 2027');
    await expect(app.getText('1 of 4 earned')).toBeVisible();
});

test('a locked achievement shows its progress', async ({ app, page }) => {
    await operateDevPanel(page, () => page.getByText('Load a sample history').click());
    await app.openTab('Achievements');

    await expect(getTile(app, 'Globetrotter')).toContainText('2 of 3 countries');
    await expect(getTile(app, 'Century')).toContainText('75.4 of 100 km');
});
