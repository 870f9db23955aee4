import { MAX_FRIEND_COUNT } from '@rubato/contract';
import { randomUUID } from 'node:crypto';
import { createScore, createUpload } from '../../../dev/server/testing/fixtures';
import { startTestServer } from '../../../dev/server/testing/test-server';

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

let user;
let other;
beforeEach(async () => {
    [user, other] = await Promise.all([server.signIn(), server.signIn()]);
});

function addFriend(client, friendCode) {
    return client.post('/friends', { friendCode });
}

async function listFriendIds(client) {
    return (await client.get('/friends')).body.friends.map(({ id }) => id);
}

describe('display name', () => {
    test('starts as a generated name', () => {
        expect(user.account.displayName).toMatch(/^Runner \d{4}$/);
    });

    test('is stored as text, with spaces collapsed', async () => {
        const { body } = await user.patch('/account', { displayName: "  Zoë   <b>'); --? 🏃‍♀️ " });
        expect(body.displayName).toBe("Zoë <b>'); --? 🏃‍♀️");
    });

    test.each(['  ', 'a\0b', 'x'.repeat(31)])('must not be %j', async (displayName) => {
        expect((await user.patch('/account', { displayName })).status).toBe(400);
    });
});

describe('friends', () => {
    test('are added for both accounts, by a code as typed', async () => {
        await addFriend(user, other.account.friendCode.toLowerCase().replace(/^.{4}/, ' $&-'));
        expect(await listFriendIds(user)).toEqual([other.account.id]);
        expect(await listFriendIds(other)).toEqual([user.account.id]);
    });

    test('can add each other concurrently', async () => {
        const responses = await Promise.all([
            addFriend(user, other.account.friendCode),
            addFriend(other, user.account.friendCode),
        ]);
        expect(responses.map(({ status }) => status)).toEqual([200, 200]);
        expect(await listFriendIds(user)).toHaveLength(1);
    });

    test('are removed for both accounts, and for nobody else', async () => {
        const third = await server.signIn();
        await addFriend(user, other.account.friendCode);
        await addFriend(third, other.account.friendCode);
        await user.delete(`/friends/${other.account.id}`);
        expect(await listFriendIds(user)).toEqual([]);
        expect(await listFriendIds(other)).toEqual([third.account.id]);
    });

    test("cannot be added by an unknown code or the caller's own", async () => {
        expect((await addFriend(user, '00000000')).body.error.code).toBe('unknownFriendCode');
        expect((await addFriend(user, user.account.friendCode)).body.error.code).toBe(
            'ownFriendCode',
        );
    });

    test('cannot exceed the limit', async () => {
        await server.db.raw(
            `with friends as (
                insert into users (email, display_name, friend_code)
                select n, n, n from generate_series(1, ?) n returning id
            ) insert into friendships select ?, id from friends`,
            [MAX_FRIEND_COUNT, other.account.id],
        );
        expect((await addFriend(user, other.account.friendCode)).body.error.code).toBe(
            'friendLimitReached',
        );
        expect(await listFriendIds(user)).toEqual([]);
    });
});

describe('deleting the account', () => {
    test('removes it from every table', async () => {
        const responses = await Promise.all([
            user.post('/workouts', createUpload({ startedAt: '2026-05-01T23:10:00.000Z' })),
            user.post('/leaderboard/scores', createScore()),
            user.post('/feedback', {
                id: randomUUID(),
                text: 'Private feedback',
                createdAt: new Date(),
            }),
            user.post('/game-networks', server.standIns.gameCenter.createProof('private-player')),
            user.post('/health/link/start', { redirectUrl: 'rubato://health-link' }),
            addFriend(user, other.account.friendCode),
        ]);
        expect(responses.filter(({ status }) => status >= 400)).toEqual([]);

        await user.delete('/account');
        const dump = await server.dumpDatabase();
        for (const text of [
            user.account.id,
            user.account.email,
            'Private feedback',
            'private-player',
        ]) {
            expect(dump).not.toContain(text);
        }
    });

    test("leaves another account's data", async () => {
        await other.post('/workouts', createUpload());
        await user.delete('/account');
        expect((await user.get('/workouts')).status).toBe(401);
        expect((await other.get('/workouts')).body.changes).toHaveLength(1);
    });
});
