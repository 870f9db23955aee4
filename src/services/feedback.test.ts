import { EMAIL, flushPromises, OTHER_EMAIL, startSyncFixture } from '../../test/support/sync-phone';

const TEXT = 'The voice is too quiet.';

async function queueFeedback({ phone }, hasLog = false) {
    const isQueued = phone.services.feedback.queueFeedback(` ${TEXT} `, { hasLog });
    await flushPromises();
    return isQueued;
}

function listReceived({ server }) {
    return [...server.feedbackById.values()];
}

test('sends feedback without an account, and without a log unless asked', async () => {
    const fixture = await startSyncFixture({ email: null });
    await queueFeedback(fixture);
    expect(listReceived(fixture)).toMatchObject([{ text: TEXT, userId: null }]);
    expect(listReceived(fixture)[0].log).toBeUndefined();
    expect(fixture.phone.getState('feedback').messages).toMatchObject([{ status: 'sent' }]);
});

test('keeps feedback written offline across a launch', async () => {
    const fixture = await startSyncFixture();
    await fixture.phone.setOnline(false);
    await queueFeedback(fixture);
    await fixture.phone.relaunchApp();
    await fixture.phone.setOnline(true);
    expect(listReceived(fixture)).toMatchObject([{ userId: fixture.getUser().account.id }]);
});

test('sends feedback anonymously after a 401', async () => {
    const fixture = await startSyncFixture();
    fixture.getUser().sessionTokens.clear();
    await queueFeedback(fixture);
    expect(listReceived(fixture)).toMatchObject([{ userId: null }]);
});

test('does not attribute feedback to the next account', async () => {
    const fixture = await startSyncFixture();
    fixture.server.failureCode = 'internalError';
    await queueFeedback(fixture);
    await fixture.phone.services.account.signOut();
    await flushPromises();
    fixture.server.failureCode = null;
    await fixture.signIn(OTHER_EMAIL);
    expect(listReceived(fixture)).toMatchObject([{ userId: null }]);
});

test('resends failed feedback', async () => {
    const fixture = await startSyncFixture();
    fixture.server.failureCode = 'invalidRequest';
    await queueFeedback(fixture);
    const [message] = fixture.phone.getState('feedback').messages;
    expect(message.status).toBe('failed');

    fixture.server.failureCode = null;
    fixture.phone.services.feedback.resendFeedback(message.id);
    await flushPromises();
    expect(listReceived(fixture)).toHaveLength(1);
});

test('reports feedback that could not be stored', async () => {
    const fixture = await startSyncFixture();
    fixture.phone.storage.beforeWrite = () => {
        throw new Error('Disk full');
    };
    expect(await queueFeedback(fixture)).toBe(false);
});

test('attaches a log with no position, address or token, even if an error quoted them', async () => {
    const fixture = await startSyncFixture();
    const [token] = fixture.getUser().sessionTokens;
    fixture.server.beforeRequest = ({ name }) => {
        if (name === 'uploadWorkout') throw new Error(`${EMAIL} ${token} 52.5200,13.4050`);
    };
    await fixture.phone.saveWorkout();
    await queueFeedback(fixture, true);
    expect(listReceived(fixture)[0].log.split('\n')).toEqual([
        'Rubato development, android simulated',
        '2027-03-06T09:00:00.000Z outbox.send failed: local',
    ]);
});
