import { expect, test } from './support/fixtures';
import { addSavedWorkout, getWorkoutRows } from './support/saved-workouts';

const EMPTY_TEXT = 'No workouts yet – start your first one.';

async function swipeAndPressDelete(app, title) {
    const { mouse } = app.page;
    const row = getWorkoutRows(app).filter({ hasText: title });
    await row.hover();
    const { x, y, height } = await row.boundingBox();
    await mouse.down();
    await mouse.move(x + 10, y + height / 2, { steps: 8 });
    await mouse.up();
    await app.getButton(`Delete ${title}`).click();
}

test.beforeEach(({ app }) => app.open());

test('acceptance 10: a swipe and a confirmation delete a workout', async ({ app }) => {
    await app.recordWorkout();
    await app.getButton('Back').click();

    await swipeAndPressDelete(app, 'Morning run');
    await app.getButton('Delete').click();

    await expect(app.getText(EMPTY_TEXT)).toBeVisible();
    await expect(getWorkoutRows(app)).toHaveCount(0);
});

test('cancelling the confirmation keeps the workout', async ({ app }) => {
    await addSavedWorkout(app);
    await app.openTab('History');

    await swipeAndPressDelete(app, 'Morning run');
    await app.getButton('Cancel').click();

    await expect(app.getByRole('alertdialog')).toBeHidden();
    await expect(getWorkoutRows(app)).toHaveCount(1);
});

test('workouts are listed newest first, each with its result', async ({ app }) => {
    await addSavedWorkout(app);
    await addSavedWorkout(app, { startedAt: '2027-03-01T18:30:00Z', paceRatio: 0.5 });
    await app.openTab('History');

    await expect(getWorkoutRows(app)).toHaveText([
        /Fri 5 Mar 2027, 08:00 · Run.*2.5 km · 16:40.*On target/,
        /Mon 1 Mar 2027, 18:30 · Run.*2.5 km · 33:20.*Over time/,
    ]);
});
