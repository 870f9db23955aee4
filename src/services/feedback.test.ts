import { EMAIL, flushPromises, OTHER_EMAIL, startSyncScene } from '../../test/support/sync-phone';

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
    const scene = await startSyncScene({ email: null });
    await queueFeedback(scene);
    expect(listReceived(scene)).toMatchObject([{ text: TEXT, userId: null }]);
    expect(listReceived(scene)[0].log).toBeUndefined();
    expect(scene.phone.getState('feedback').messages).toMatchObject([{ status: 'sent' }]);
});

test('keeps feedback written offline across a launch', async () => {
    const scene = await startSyncScene();
    await scene.phone.setOnline(false);
    await queueFeedback(scene);
    await scene.phone.relaunchApp();
    await scene.phone.setOnline(true);
    expect(listReceived(scene)).toMatchObject([{ userId: scene.getUser().account.id }]);
});

test('sends feedback anonymously after a 401', async () => {
    const scene = await startSyncScene();
    scene.getUser().sessionTokens.clear();
    await queueFeedback(scene);
    expect(listReceived(scene)).toMatchObject([{ userId: null }]);
});

test('does not attribute feedback to the next account', async () => {
    const scene = await startSyncScene();
    scene.server.failureCode = 'internalError';
    await queueFeedback(scene);
    await scene.phone.services.account.signOut();
    await flushPromises();
    scene.server.failureCode = null;
    await scene.signIn(OTHER_EMAIL);
    expect(listReceived(scene)).toMatchObject([{ userId: null }]);
});

test('resends failed feedback', async () => {
    const scene = await startSyncScene();
    scene.server.failureCode = 'invalidRequest';
    await queueFeedback(scene);
    const [message] = scene.phone.getState('feedback').messages;
    expect(message.status).toBe('failed');

    scene.server.failureCode = null;
    scene.phone.services.feedback.resendFeedback(message.id);
    await flushPromises();
    expect(listReceived(scene)).toHaveLength(1);
});

test('reports feedback that could not be stored', async () => {
    const scene = await startSyncScene();
    scene.phone.storage.beforeWrite = () => {
        throw new Error('Disk full');
    };
    expect(await queueFeedback(scene)).toBe(false);
});

test('attaches a log with no position, address or token, even if an error quoted them', async () => {
    const scene = await startSyncScene();
    const [token] = scene.getUser().sessionTokens;
    scene.server.beforeRequest = ({ name }) => {
        if (name === 'uploadWorkout') throw new Error(`${EMAIL} ${token} 52.5200,13.4050`);
    };
    await scene.phone.saveWorkout();
    await queueFeedback(scene, true);
    expect(listReceived(scene)[0].log.split('\n')).toEqual([
        'Rubato development, android simulated',
        '2027-03-06T09:00:00.000Z outbox.send failed: local',
    ]);
});
