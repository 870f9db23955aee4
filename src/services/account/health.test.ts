import {
    EMAIL,
    flushPromises,
    OTHER_EMAIL,
    startSyncFixture,
} from '../../../test/support/sync-phone';

async function startLinkedFixture(healthResult = 'sent') {
    const fixture = await startSyncFixture();
    await fixture.phone.services.health.linkService();
    fixture.server.healthResult = healthResult;
    return fixture;
}

test('sends only the workouts that are saved after linking', async () => {
    const { phone, server } = await startSyncFixture();
    await phone.saveWorkout();
    await phone.services.health.linkService();
    const id = await phone.saveWorkout();
    expect(server.listCalls('sendWorkout').map(({ args }) => args[0].summary.id)).toEqual([id]);
});

test('stays unlinked if the user closes the consent page', async () => {
    const { phone } = await startSyncFixture();
    phone.ports.authBrowser.openAuthSession = async () => null;
    await phone.services.health.linkService();
    expect(phone.getState('profile').healthLinked).toBe(false);
});

test('fails at once on HTTP 500, and shows the worse status as syncStatus', async () => {
    const { phone } = await startLinkedFixture('failed');
    const id = await phone.saveWorkout();
    expect(phone.findWorkout(id)).toMatchObject({
        cloudStatus: 'sent',
        healthStatus: 'failed',
        syncStatus: 'failed',
    });
});

test('resends the health record without uploading again', async () => {
    const { phone, server } = await startLinkedFixture('failed');
    const id = await phone.saveWorkout();
    server.healthResult = 'sent';
    phone.services.sync.resendWorkout(phone.findWorkout(id), 'healthStatus');
    await flushPromises();
    expect(phone.findWorkout(id).syncStatus).toBe('sent');
    expect(server.listCalls('uploadWorkout')).toHaveLength(1);
});

test('retries while the health service is unavailable', async () => {
    const { phone, server } = await startLinkedFixture('retryLater');
    const id = await phone.saveWorkout();
    expect(phone.findWorkout(id).syncStatus).toBe('pending');
    server.healthResult = 'sent';
    await phone.advanceSeconds(60);
    expect(phone.findWorkout(id).syncStatus).toBe('sent');
});

test('asks for a new link after a 401 from the health service, and stays signed in', async () => {
    const { phone } = await startLinkedFixture('linkRequired');
    await phone.saveWorkout();
    expect(phone.getState('toast').message).toMatch(/linking again/);
    await phone.relaunchApp();
    expect(phone.getState('account')).toMatchObject({
        account: { email: EMAIL },
        isHealthLinkExpired: true,
    });
});

test('sends what an expired link missed once it is linked again', async () => {
    const { phone, server } = await startLinkedFixture('linkRequired');
    await phone.saveWorkout();
    await phone.saveWorkout();
    server.healthResult = 'sent';
    await phone.services.health.linkService();
    await flushPromises();
    expect(phone.listWorkouts().map(({ healthStatus }) => healthStatus)).toEqual(['sent', 'sent']);
    expect(phone.getState('account').isHealthLinkExpired).toBe(false);
});

test('cancels unsent records on unlinking', async () => {
    const { phone, getUser } = await startLinkedFixture('failed');
    const id = await phone.saveWorkout();
    await phone.services.health.unlinkService();
    expect(phone.findWorkout(id)).toMatchObject({ healthStatus: 'none', syncStatus: 'sent' });
    expect(getUser().healthTokens.size).toBe(0);
});

test.each([
    [EMAIL, 'sent'],
    [OTHER_EMAIL, 'none'],
])(
    'keeps a link with its account: after %s signs in, healthStatus is %s',
    async (email, expected) => {
        const { phone, signIn } = await startLinkedFixture();
        await phone.services.account.signOut();
        await signIn(email);
        expect(phone.findWorkout(await phone.saveWorkout()).healthStatus).toBe(expected);
    },
);
