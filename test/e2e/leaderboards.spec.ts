import { createScore } from '../../dev/server/testing/fixtures';
import { expect, test } from './support/server-fixtures';

test('ranks the user among everyone, and among friends by code and game network', async ({
    app,
    server,
}) => {
    const client = await server.signIn(app.email);
    await client.post('/leaderboard/scores', createScore({ best5kS: 1500 }));
    await app.open();
    await app.signIn();
    await app.openTab('Leaderboards');
    await app.getByRole('radio', 'Best 5 km').click();
    await expect(app.getByRole('group', /^Rank 3, .*\(you\), 25:00/)).toBeVisible();

    await app.getByRole('radio', 'Friends').click();
    await app.getButton('Add friends').click();
    const [fastestRunner] = server.sampleRunners;
    await app
        .getByRole('textbox', 'A friend’s code')
        .fill(` ${fastestRunner.friendCode.toLowerCase()}`);
    await app.getButton('Add friend').click();
    await expect(app.getButton(`Remove ${fastestRunner.displayName}`)).toBeVisible();
    await app.getButton('Back').click();
    await expect(app.getByRole('group', /^Rank 2, .*\(you\)/)).toBeVisible();

    await app.getButton('Connect').click();
    await expect(app.getText('Mei Tanaka')).toBeVisible();
});

test('says why there is no board to show', async ({ app, server }) => {
    await app.open();
    await app.openTab('Leaderboards');
    await expect(app.getText('Sign in to see how you compare')).toBeVisible();

    await app.signIn();
    await app.openTab('Leaderboards');
    await app.setOnline(false);
    await app.getByRole('radio', 'Friends').click();
    await expect(app.getText('You’re offline')).toBeVisible();

    server.setFaults({ isServerFailing: true });
    await app.setOnline(true);
    await expect(app.getText('Couldn’t load this')).toBeVisible();

    server.setFaults({ isServerFailing: false, delayMs: 1500 });
    await app.getButton('Try again').click();
    await expect(app.getByRole('progressbar', 'Loading')).toBeVisible();
    await expect(app.getText('No scores yet')).toBeVisible();
});
