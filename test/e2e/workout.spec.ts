import { createRows } from '../support/recordings';
import { TARGET_SPEED_MPS } from './support/app-driver';
import {
    createPulseFile,
    exposeAudioElements,
    measurePulses,
    TONE_BPM,
    TONE_HZ,
} from './support/audio-probe';
import { expect, test } from './support/fixtures';

async function chooseFile(page, button, file) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
    await fileChooser.setFiles(file);
}

test('acceptance 3: at 300 m in 3 minutes the music settles at 0.75, with its pitch unchanged', async ({
    app,
    page,
}) => {
    await exposeAudioElements(page);
    await app.open();
    await app.getButton(/^Change music/).click();
    await app.getByRole('radio', 'Add music').click();
    await chooseFile(page, app.getButton('Add from Files'), createPulseFile());
    await app.getButton('Back').click();
    await app.startWorkout();
    await app.moveRunner(300 / 180, 180);

    await expect(app.getByRole('progressbar', '0.30 of 5 km')).toBeVisible();
    await expect(app.getByRole('group', 'Playback rate: 0.75×')).toBeVisible();
    const { tempoBpm, pitchHz } = await measurePulses(page);
    expect(Math.abs(tempoBpm / TONE_BPM - 0.75)).toBeLessThan(0.02);
    expect(Math.abs(pitchHz / TONE_HZ - 1)).toBeLessThan(0.02);
});

test('acceptance 4: at the target speed the rate stays at 1 and the runner is never behind', async ({
    app,
    page,
}) => {
    await app.open();
    await app.startWorkout();
    for (let minute = 1; minute <= 5; minute += 1) {
        await app.moveRunner(TARGET_SPEED_MPS, 60);
        await expect(app.getByRole('group', `Time: ${minute}:00`)).toBeVisible();
        await expect(app.getByRole('heading', 'On pace')).toBeVisible();
        await expect(app.getByRole('group', 'Playback rate: 1.00×')).toBeVisible();
        const { snapshot } = await page.evaluate(() =>
            window.rubato.services.stores.liveWorkout.getState(),
        );
        expect(snapshot.behindS).toBeLessThanOrEqual(0);
    }
});

test('acceptance 5: a cue at 1.51 km says "one point five one"', async ({ app, page }) => {
    await page.addInitScript(() => {
        window.utteranceTexts = [];
        window.speechSynthesis.speak = (utterance) => {
            window.utteranceTexts.push(utterance.text);
            utterance.onend?.(new Event('end'));
        };
    });
    await app.open({ profile: { cueIntervalType: 'time', cueIntervalValue: 5 } });
    await app.startWorkout();
    await app.moveRunner(1510 / 300, 300);
    await expect
        .poll(() => page.evaluate(() => window.utteranceTexts.at(-1)))
        .toContain('one point five one');
});

test.describe('with the dev panel', () => {
    test.use({ viewport: { width: 900, height: 900 } });

    test('acceptance 6: the lock screen shows distance and time, and updates within 5 s', async ({
        app,
        page,
    }) => {
        const lockScreen = page.getByRole('region', { name: 'Lock screen' });
        await app.open();
        await app.startWorkout();
        await page.getByLabel('Lock the phone').check();
        await app.moveRunner(4, 100);
        await expect(lockScreen).toContainText('0.40 of 5 km 1:40');
        await app.moveRunner(4, 5);
        await expect(lockScreen).toContainText('0.42 of 5 km 1:45');
    });

    test('Pause works on the lock screen, and the app renders it only once unlocked', async ({
        app,
        page,
    }) => {
        const lockScreen = page.getByRole('region', { name: 'Lock screen' });
        await app.open();
        await app.startWorkout();
        await page.getByLabel('Lock the phone').check();
        await lockScreen.getByRole('button', { name: 'Pause' }).click();
        await expect(lockScreen.getByRole('button', { name: 'Resume' })).toBeVisible();
        await expect(app.getByRole('heading', 'Get going')).toBeAttached();

        await page.getByLabel('Lock the phone').uncheck();
        await expect(app.getByRole('heading', 'Paused')).toBeVisible();
    });

    test('a loaded recording runs through to Summary', async ({ app, page }) => {
        const lines = createRows([[2.5, 2100]]).map(
            ({ timeS, fix }) => `${timeS},${fix.lat},${fix.lng}`,
        );
        const file = {
            name: 'run.csv',
            mimeType: 'text/csv',
            buffer: Buffer.from(['t,lat,lng', ...lines].join('\n')),
        };
        await app.open();
        await chooseFile(page, page.getByRole('button', { name: 'Load a GPX or CSV' }), file);
        await expect(page.getByLabel('Source')).toHaveValue('run.csv');
        await app.startWorkout();
        await app.moveRunner(0, 2100);
        await expect(app.getText('5 km · 3:20 over your goal')).toBeVisible();
    });

    test('one click on a fresh install slows the music', async ({ app, page }) => {
        await page.goto(process.env.APP_URL);
        await page.getByRole('button', { name: 'Hear the music slow' }).click();
        await expect(app.getText('Slowed until you catch up')).toBeVisible({ timeout: 60_000 });
    });
});

test('a short press does not finish the workout', async ({ app }) => {
    await app.open();
    await app.startWorkout();
    await app.getButton('Hold to finish').click();
    await app.moveRunner(3, 10);
    await expect(app.getByRole('group', 'Time: 0:10')).toBeVisible();
});

test('a link to another screen reopens into the workout', async ({ app, page }) => {
    await app.open();
    await app.startWorkout();
    await app.moveRunner(3, 100);
    await page.goto(`${process.env.APP_URL}/history`);
    await expect(app.getByRole('progressbar', '0.30 of 5 km')).toBeVisible();
});

test('a workout under 100 m prompts to discard it', async ({ app }) => {
    await app.open();
    await app.startWorkout();
    await app.moveRunner(1, 90);
    await app.finishWorkout();
    await expect(app.getByRole('alertdialog', 'Discard this workout?')).toContainText(
        'under 100 m',
    );
});
