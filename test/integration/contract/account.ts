import { expectBackendError } from './expect-error';

export function defineAccountTests(subject) {
    test('signs in to one account however the address is typed', async () => {
        const { account } = await subject.signIn('ana@example.com');
        await subject.backend.requestSignInCode(' Ana@Example.com ');
        const login = await subject.backend.signIn(
            'ANA@example.com',
            subject.readCode('ana@example.com'),
        );
        expect(login.account).toEqual(account);
    });

    test('accepts a code once', async () => {
        await subject.backend.requestSignInCode('ben@example.com');
        const code = subject.readCode('ben@example.com');
        await subject.backend.signIn('ben@example.com', code);
        await expectBackendError(subject.backend.signIn('ben@example.com', code), 'invalidCode');
    });

    test('refuses a malformed address', () =>
        expectBackendError(subject.backend.requestSignInCode('ana'), 'invalidRequest'));

    test.each(['signOut', 'deleteAccount'])('refuses the token after %s', async (method) => {
        const session = await subject.signIn();
        await session[method]();
        await expectBackendError(session.fetchAccount(), 'unauthorized');
    });

    test('does not make the display name from the address', async () => {
        const { account } = await subject.signIn('carla@example.com');
        expect(account.displayName).toMatch(/^Runner \d{4}$/);
    });

    test('changes the display name', async () => {
        const session = await subject.signIn();
        await session.setDisplayName(' Ana  Lima ');
        expect((await session.fetchAccount()).displayName).toBe('Ana Lima');
    });

    test('adds and removes a friend for both accounts', async () => {
        const [ana, ben] = [await subject.signIn(), await subject.signIn()];
        await ana.addFriend(ben.account.friendCode.toLowerCase());
        expect(await ben.fetchFriends()).toEqual([
            { id: ana.account.id, displayName: ana.account.displayName },
        ]);
        await ben.removeFriend(ana.account.id);
        expect(await ana.fetchFriends()).toEqual([]);
    });

    test('refuses an unknown friend code, and the own one', async () => {
        const session = await subject.signIn();
        await expectBackendError(session.addFriend('OOOOOOOO'), 'unknownFriendCode');
        await expectBackendError(session.addFriend(session.account.friendCode), 'ownFriendCode');
    });

    test('reports HTTP 500', async () => {
        subject.setFaults({ isServerFailing: true });
        await expectBackendError(subject.backend.fetchServices(), 'internalError');
    });
}
