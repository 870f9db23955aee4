import { expect, test } from './support/fixtures';
import { addSavedWorkout, getWorkoutRows, openNewestWorkout } from './support/saved-workouts';

const ERROR_TITLE = 'Something went wrong';

/** Sets an array in a store to null, so that its readers throw. Returns a function that undoes it. */
async function corruptStore(page, storeName, field) {
    const setField = (value) =>
        page.evaluate(
            (change) => window.rubato.services.stores[change.storeName].setState(change.state),
            { storeName, state: { [field]: value } },
        );
    await setField(null);
    return () => setField([]);
}

test.beforeEach(({ app }) => app.open());

test('a screen that throws is reported once, and has a way back', async ({ app, page }) => {
    await addSavedWorkout(app);
    await page.evaluate(() => {
        const { history, crashReporter } = window.rubato.services;
        window.reportedMessages = [];
        crashReporter.recordError = (error) => window.reportedMessages.push(error.message);
        history.readTrack = () => {
            throw new Error('Unreadable track');
        };
    });

    await openNewestWorkout(app);
    await expect(app.getText(ERROR_TITLE)).toBeVisible();
    await app.getButton('Go back').click();

    await expect(getWorkoutRows(app)).toHaveCount(1);
    expect(await page.evaluate(() => window.reportedMessages)).toEqual(['Unreadable track']);
});

test('a tab that threw renders again when it is reopened', async ({ app, page }) => {
    const repairStore = await corruptStore(page, 'history', 'achievements');
    await app.openTab('Achievements');
    await app.getButton('Go back').click();
    await expect(app.getByRole('tab', 'Home')).toHaveAttribute('aria-selected', 'true');

    await repairStore();
    await app.openTab('Achievements');

    await expect(app.getText('0 of 4 earned')).toBeVisible();
});

test('the workout goes on while its screen shows an error', async ({ app, page }) => {
    await app.startWorkout();
    const repairStore = await corruptStore(page, 'music', 'pauseReasons');
    await expect(app.getText(ERROR_TITLE)).toBeVisible();
    await repairStore();

    await app.moveRunner(3, 100);
    await app.getButton('Go back').click();

    await expect(app.getText('0.30')).toBeVisible();
    await expect(app.getByRole('group', 'Time: 1:40')).toBeVisible();
});
