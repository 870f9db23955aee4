import { expect } from '@playwright/test';

// Each tour calls `inspectScreen(name)` on every screen and state that it passes.

export async function tourOnboarding(app, profile, inspectScreen) {
    const permissions = {
        location: 'undetermined',
        backgroundLocation: 'undetermined',
        notifications: 'undetermined',
        musicLibrary: 'undetermined',
    };
    await app.open({ profile: { ...profile, isOnboarded: false }, permissions });
    for (const [title, action] of [
        ['Rubato', 'Continue'],
        ['About you', 'Continue'],
        ['Location', 'Not now'],
        ['Music', 'Not now'],
        ['Notifications', 'Not now'],
    ]) {
        await expect(app.getByRole('heading', title)).toBeVisible();
        await inspectScreen(`Onboarding: ${title}`);
        if (title === 'About you') await app.getByRole('textbox', 'Weight (kg)').fill('70');
        await app.getButton(action).click();
    }
    await expect(app.getText('Location needed')).toBeVisible();
    await inspectScreen('Home without permissions');
    for (const tab of ['History', 'Leaderboards']) {
        await app.openTab(tab);
        await inspectScreen(`Empty ${tab}`);
    }
}

export async function tourWorkout(app, profile, inspectScreen) {
    await app.open({ profile, time: '2027-03-06T06:00:00Z' });
    await app.acquireSignal();
    await inspectScreen('Home');
    await app.getButton(/^Change music/).click();
    await app.getByRole('radio', 'Add music').click();
    await app.getByRole('checkbox', /Open Road/).click();
    await inspectScreen('Add music');
    await app.getByRole('radio', 'Playlist').click();
    await inspectScreen('Playlist');
    await app.getButton('Back').click();

    await app.startWorkout();
    for (const [state, speedMps, durationS] of [
        ['ahead', 3, 100],
        ['far behind', 1.5, 200],
        ['auto-paused', 0, 20],
    ]) {
        await app.moveRunner(speedMps, durationS);
        await inspectScreen(`Workout: ${state}`);
    }
    await app.finishWorkout();
    await inspectScreen('Summary');
    await app.getButton('Discard').click();
    await inspectScreen('Discard dialog');
    await app.getButton('Keep').click();
    await app.getButton('Save').click();
    await inspectScreen('Workout Detail');
    await app.getButton(/^Edit/).click();
    await inspectScreen('Edit workout');
    await app.getButton('Back').click();
    await app.getButton('Back').click();
    for (const tab of ['History', 'Achievements']) {
        await app.openTab(tab);
        await inspectScreen(tab);
    }
}

export async function tourSettings(app, profile, inspectScreen) {
    await app.open({ profile });
    await app.openSetting('Sign in');
    const code = await app.requestCode();
    await inspectScreen('Sign in');
    await app.submitCode(code);
    await expect(app.getByRole('heading', 'Settings')).toBeVisible();
    await inspectScreen('Settings');
    for (const title of [
        'Account',
        'Health service',
        'Units',
        'Voice',
        'Music slowdown',
        'Feedback',
    ]) {
        await app.openSetting(title);
        await inspectScreen(title);
        await app.getButton('Back').click();
    }
    await app.openTab('Leaderboards');
    await app.getByRole('radio', 'Global').click();
    await inspectScreen('Leaderboards');
    await app.getByRole('radio', 'Friends').click();
    await app.getButton('Add friends').click();
    await inspectScreen('Friends');
}
