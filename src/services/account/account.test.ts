import { VirtualPhone } from '../../../dev/stand-ins/virtual-phone';
import {
    EMAIL,
    flushPromises,
    OTHER_EMAIL,
    startSyncFixture,
} from '../../../test/support/sync-phone';

const NIGHT = { startedAt: '2026-05-01T23:10:00.000Z' };

async function switchAccount({ phone, signIn }) {
    await phone.services.account.signOut();
    await signIn(OTHER_EMAIL);
    phone.services.sync.uploadLocalWorkouts();
    await flushPromises();
}

test('is local-only with no server address', async () => {
    const { account } = await new VirtualPhone().launchApp();
    expect(account.hasServer).toBe(false);
    await expect(account.requestSignInCode(EMAIL)).rejects.toMatchObject({
        code: 'serviceNotConfigured',
    });
});

test('stays signed in across an offline launch', async () => {
    const { phone } = await startSyncFixture();
    await phone.setOnline(false);
    await phone.relaunchApp();
    expect(phone.getState('account')).toMatchObject({
        account: { email: EMAIL },
        services: { health: { name: 'Sample Health' } },
    });
});

test('keeps tokens in the secret store only', async () => {
    const { phone, getUser } = await startSyncFixture();
    await phone.services.health.linkService();
    for (const token of [...getUser().sessionTokens, ...getUser().healthTokens]) {
        const storeNames = [...phone.storage.stores]
            .filter(([, entries]) => [...entries.values()].join().includes(token))
            .map(([name]) => name);
        expect(storeNames).toEqual(['secrets']);
    }
    expect.assertions(2);
});

test('uploads local workouts only when asked', async () => {
    const { phone, signIn, listCloudSummaries } = await startSyncFixture({ email: null });
    const id = await phone.saveWorkout();
    await signIn();
    expect(listCloudSummaries()).toEqual([]);

    phone.services.sync.uploadLocalWorkouts();
    await flushPromises();
    expect(listCloudSummaries()).toMatchObject([{ id }]);
});

test('uploads an achievement whose workout was deleted before signing in', async () => {
    const { phone, signIn, getUser } = await startSyncFixture({ email: null });
    await phone.deleteWorkout(await phone.saveWorkout(NIGHT));
    await phone.saveWorkout();
    await signIn();
    phone.services.sync.uploadLocalWorkouts();
    await flushPromises();
    expect(getUser().cloud.getPage().achievements).toMatchObject([{ code: 'nightOwl' }]);
});

test('returns to local-only on a 401, and loses nothing', async () => {
    const { phone, getUser } = await startSyncFixture();
    getUser().sessionTokens.clear();
    const id = await phone.saveWorkout();
    expect(phone.getState('account').account).toBeNull();
    expect(phone.getState('toast').message).toMatch(/signed out/);
    expect(phone.findWorkout(id).syncStatus).toBe('pending');
});

test('holds edits and deletions after a 401 until the account signs in again', async () => {
    const { phone, signIn, getUser, listCloudSummaries } = await startSyncFixture();
    const [editedId, deletedId] = [await phone.saveWorkout(), await phone.saveWorkout()];
    getUser().sessionTokens.clear();
    await phone.editWorkout(editedId, 'Edited');
    await phone.deleteWorkout(deletedId);
    await phone.relaunchApp();
    expect(listCloudSummaries()).toHaveLength(2);

    await signIn();
    expect(listCloudSummaries()).toMatchObject([{ id: editedId, title: 'Edited' }]);
    expect(phone.listWorkouts()).toMatchObject([{ id: editedId, syncStatus: 'sent' }]);
});

test('ignores a late 401 for an earlier session', async () => {
    const { phone, signIn, holdCalls } = await startSyncFixture();
    const releaseRequest = holdCalls('beforeRequest', 'uploadWorkout');
    await phone.saveWorkout();
    await phone.services.account.signOut();
    await signIn();
    await releaseRequest();
    expect(phone.getState('account').account.email).toBe(EMAIL);
});

test('signs out when a backup has restored the account but not its token', async () => {
    const { phone } = await startSyncFixture();
    phone.storage.stores.get('secrets').clear();
    await phone.relaunchApp();
    expect(phone.getState('account').account).toBeNull();
});

test('revokes the token on signing out', async () => {
    const { phone, getUser } = await startSyncFixture();
    await phone.services.account.signOut();
    await flushPromises();
    expect(getUser().sessionTokens.size).toBe(0);
});

test('signs out while offline', async () => {
    const { phone } = await startSyncFixture();
    await phone.setOnline(false);
    await phone.services.account.signOut();
    expect(phone.getState('account').account).toBeNull();
    expect(phone.storage.stores.get('secrets').size).toBe(0);
});

test('sends nothing of one account to another, even if the switch happens in mid-request', async () => {
    const fixture = await startSyncFixture();
    const { phone, getUser, holdCalls } = fixture;
    const releaseRequest = holdCalls('beforeRequest', 'uploadWorkout');
    await phone.saveWorkout(NIGHT);
    await phone.deleteWorkout(await phone.saveWorkout());
    await switchAccount(fixture);
    await releaseRequest();
    const id = await phone.saveWorkout();

    expect(getUser(OTHER_EMAIL).cloud.getPage()).toMatchObject({
        changes: [{ id }],
        achievements: [],
    });
    expect([...getUser(OTHER_EMAIL).scoresByWorkoutId.keys()]).toEqual([id]);
});

test('drops a download that ends after its account has signed out', async () => {
    const { server, phone: firstPhone, holdCalls } = await startSyncFixture();
    await firstPhone.saveWorkout();
    const releaseResponse = holdCalls('beforeResponse', 'fetchWorkout');
    const fixture = await startSyncFixture({ server });
    await switchAccount(fixture);
    await releaseResponse();
    expect(fixture.phone.listWorkouts()).toEqual([]);
});

test('keeps the workouts of a deleted account on the phone, as local-only', async () => {
    const { phone, server } = await startSyncFixture();
    await phone.saveWorkout();
    await phone.services.account.deleteAccount();
    expect(server.listUsers()).toEqual([]);
    expect(phone.listWorkouts()).toMatchObject([
        { userId: null, syncStatus: 'none', leaderboardStatus: 'none' },
    ]);
});

test('picks up a display name that was changed on another phone', async () => {
    const { phone, server } = await startSyncFixture();
    const { phone: otherPhone } = await startSyncFixture({ server });
    await otherPhone.services.account.setDisplayName('Ana');
    await phone.relaunchApp();
    expect(phone.getState('account').account.displayName).toBe('Ana');
});
