import { createPermissionState } from '../../dev/stand-ins/fake-permissions';
import { expect, test } from './support/fixtures';

async function completeStep(app, title, buttonLabel = 'Continue') {
    await expect(app.getByRole('heading', title)).toBeVisible();
    await app.getButton(buttonLabel).click();
}

async function completeProfile(app) {
    await completeStep(app, 'Rubato');
    await app.getByRole('textbox', 'Weight (kg)').fill('70');
    await completeStep(app, 'About you');
}

function getPermissions(page) {
    return page.evaluate(() => window.rubato.phone.permissions.state);
}

test.beforeEach(({ app }) =>
    app.open({
        profile: { isOnboarded: false },
        permissions: createPermissionState('undetermined'),
    }),
);

test('the answers become the settings, and are asked for only once', async ({ app, page }) => {
    await app.getByRole('radio', 'Walk').click();
    await completeStep(app, 'Rubato');
    await app.getByRole('textbox', 'Weight (kg)').fill('135');
    for (const label of ['Pounds', 'Miles', 'Male']) await app.getByRole('radio', label).click();
    await completeStep(app, 'About you');
    for (const title of ['Location', 'Music', 'Notifications'])
        await completeStep(app, title, 'Not now');
    await expect(app.getByRole('radio', 'Walk')).toBeChecked();

    await page.reload();
    await app.openTab('Settings');
    await expect(app.getText('Miles · 135 lb')).toBeVisible();
    await expect(app.getText('Male · every 1 mi')).toBeVisible();
});

test('each permission is requested only after its reason is shown', async ({ app, page }) => {
    await completeProfile(app);
    for (const [kind, title] of [
        ['location', 'Location'],
        ['backgroundLocation', 'In your pocket'],
        ['musicLibrary', 'Music'],
        ['notifications', 'Notifications'],
    ]) {
        await expect(app.getByRole('heading', title)).toBeVisible();
        expect(await getPermissions(page)).toHaveProperty(kind, 'undetermined');
        await app.getButton('Continue').click();
    }

    await expect(app.getByRole('heading', 'Set your goal')).toBeVisible();
    expect(await getPermissions(page)).toEqual(createPermissionState('granted'));
});

test('refusing every permission still leads to Home', async ({ app, page }) => {
    await page.evaluate(() => (window.rubato.phone.permissions.promptAnswer = 'denied'));
    await completeProfile(app);
    for (const title of ['Location', 'Music', 'Notifications']) await completeStep(app, title);

    await expect(app.getText('Location needed')).toBeVisible();
});

test('the voice has a sample', async ({ app }) => {
    await completeStep(app, 'Rubato');
    await app.getButton('Hear a sample').click();

    await expect.poll(() => app.getSpokenTexts()).toHaveLength(1);
});
