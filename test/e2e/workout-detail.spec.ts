import { readFile } from 'node:fs/promises';
import { parseGpx } from '../../dev/recordings/parse-gpx';
import { TARGET_SPEED_MPS } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { addSavedWorkout, getWorkoutRows, openNewestWorkout } from './support/saved-workouts';

/** The first and last "x,y" of each line of one colour. */
async function getLineEnds(page, color) {
    const pathData = await page.getByTestId(`route-${color}`).getAttribute('d');
    const lines = pathData
        .split('M')
        .slice(1)
        .map((line) => line.split('L'));
    return lines.map((points) => ({ start: points[0], end: points.at(-1) }));
}

function getMarkerPosition(page, kind) {
    return page
        .getByRole('img', { name: 'Map of your route' })
        .getByTestId(`route-${kind}`)
        .evaluate((circle) => `${circle.getAttribute('cx')},${circle.getAttribute('cy')}`);
}

test.beforeEach(({ app }) => app.open());

test('acceptance 7: 100%, 85% and 60% of target are green, yellow and red', async ({
    app,
    page,
}) => {
    await app.startWorkout();
    for (const ratio of [1, 0.85, 0.6]) await app.moveRunner(ratio * TARGET_SPEED_MPS, 120);
    await app.finishWorkout();
    await app.getButton('Save').click();

    const yellowLines = await getLineEnds(page, 'yellow');
    expect(yellowLines).toHaveLength(1);
    expect(await getLineEnds(page, 'green')).toEqual([
        { start: await getMarkerPosition(page, 'start'), end: yellowLines[0].start },
    ]);
    expect(await getLineEnds(page, 'red')).toEqual([
        { start: yellowLines[0].end, end: await getMarkerPosition(page, 'end') },
    ]);
});

test.describe('a saved workout', () => {
    test.beforeEach(async ({ app }) => {
        await addSavedWorkout(app);
        await openNewestWorkout(app);
    });

    test('shows its goal, pace chart and splits', async ({ app }) => {
        await expect(app.getText('Goal: 2.5 km in 16:40')).toBeVisible();
        await expect(app.getByRole('img', /fastest 6:40 \/km, slowest 6:40 \/km/)).toBeVisible();
        await expect(app.getByRole('group', /^Split \d: 1 km in 6:40/)).toHaveCount(2);
        await expect(app.getByRole('group', /^Split 3: 0.5 km in 3:20/)).toBeVisible();
    });

    test('takes a new title and notes', async ({ app }) => {
        await app.getButton('Edit title and notes').click();
        await app.getByRole('textbox', 'Title').fill(' <Hill> & "dale" 🏃 ');
        await app.getByRole('textbox', 'Notes').fill('Windy');
        await app.getButton('Save').click();

        await expect(app.getByRole('heading', '<Hill> & "dale" 🏃')).toBeVisible();
        await expect(app.getText('Windy')).toBeVisible();
        await app.getButton('Back').click();
        await expect(getWorkoutRows(app)).toContainText('<Hill> & "dale" 🏃');
    });

    test('refuses a title that is too long, and keeps the text', async ({ app }) => {
        const title = 'x'.repeat(101);
        await app.getButton('Edit title and notes').click();
        await app.getByRole('textbox', 'Title').fill(title);
        await app.getButton('Save').click();

        await expect(app.getByRole('alert')).toHaveText('Use 100 characters or fewer');
        await expect(app.getByRole('textbox', 'Title')).toHaveValue(title);
    });

    test('asks before typed notes are discarded', async ({ app }) => {
        await app.getButton('Edit title and notes').click();
        await app.getByRole('textbox', 'Notes').fill('Windy');
        await app.getButton('Back').click();
        await app.getButton('Keep editing').click();
        await expect(app.getByRole('textbox', 'Notes')).toHaveValue('Windy');

        await app.getButton('Back').click();
        await app.getButton('Discard').click();
        await expect(app.getButton('Share as GPX')).toBeVisible();
        await expect(app.getText('Windy')).toBeHidden();
    });

    test('is shared as GPX', async ({ app, page }) => {
        const [download] = await Promise.all([
            page.waitForEvent('download'),
            app.getButton('Share as GPX').click(),
        ]);
        expect(parseGpx(await readFile(await download.path(), 'utf8'))).toHaveLength(1001);
    });

    test('is deleted after a confirmation', async ({ app }) => {
        await app.getButton('Delete workout').click();
        await app.getButton('Delete').click();
        await expect(app.getText(/^No workouts yet/)).toBeVisible();
    });
});
