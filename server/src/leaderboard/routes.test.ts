import { BOARD_TOP_COUNT } from '@rubato/contract';
import { createApiClient } from '../../../dev/server/api-client';
import { createScore, createUpload } from '../../../dev/server/testing/fixtures';
import { startTestServer } from '../../../dev/server/testing/test-server';
import { createSession } from '../auth/sessions';
import { createSecrets } from '../secrets';

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

let user;
beforeEach(async () => {
    await server.db('users').delete();
    user = await server.signIn();
});

function submitScore(client, overrides) {
    return client.post('/leaderboard/scores', createScore(overrides));
}

async function fetchBoard(client, board, scope = 'global') {
    return (await client.get(`/leaderboard?board=${board}&scope=${scope}`)).body;
}

test('has no own entry before a score on that board', async () => {
    await submitScore(user, { best5kS: 1500 });
    expect(await fetchBoard(user, 'best10k')).toEqual({ entries: [], ownEntry: null });
});

test('sums the distance of every activity', async () => {
    await Promise.all([
        submitScore(user, { distanceM: 5000.4 }),
        submitScore(user, { activity: 'cycle', distanceM: 40_000 }),
    ]);
    const expected = { rank: 1, displayName: user.account.displayName, value: 45_000, isOwn: true };
    expect(await fetchBoard(user, 'totalDistance')).toEqual({
        entries: [expected],
        ownEntry: expected,
    });
});

test('keeps the best time', async () => {
    for (const best5kS of [1600, 1500, 1700]) await submitScore(user, { best5kS });
    expect((await fetchBoard(user, 'best5k')).ownEntry.value).toBe(1500);
});

test('counts a repeated score once', async () => {
    const score = createScore();
    await Promise.all([1, 2, 3].map(() => submitScore(user, score)));
    expect((await fetchBoard(user, 'totalDistance')).ownEntry.value).toBe(5000);
});

test('keeps a score after its workout is deleted', async () => {
    const upload = createUpload();
    await user.post('/workouts', upload);
    await submitScore(user, { workoutId: upload.summary.id });
    await user.delete(`/workouts/${upload.summary.id}`);
    expect((await fetchBoard(user, 'totalDistance')).ownEntry.value).toBe(5000);
});

test('refuses an impossible score', async () => {
    expect((await submitScore(user, { best5kS: 600 })).body.error.code).toBe('impossibleScore');
    expect((await fetchBoard(user, 'totalDistance')).entries).toEqual([]);
});

test('rejects an unknown board', async () => {
    expect((await fetchBoard(user, 'best3k')).error.message).toContain('query.board');
});

test('ranks the caller among friends only, with ties sharing a rank', async () => {
    const [tiedFriend, slowerFriend, stranger] = await Promise.all(
        [1, 2, 3].map(() => server.signIn()),
    );
    for (const { account } of [tiedFriend, slowerFriend]) await user.post('/friends', account);
    await submitScore(stranger, { best5kS: 1000 });
    await submitScore(user, { best5kS: 1500 });
    await submitScore(tiedFriend, { best5kS: 1500 });
    await submitScore(slowerFriend, { best5kS: 1600 });
    expect((await fetchBoard(user, 'best5k', 'friends')).entries).toMatchObject([
        { rank: 1, value: 1500 },
        { rank: 1, value: 1500 },
        { rank: 3, value: 1600 },
    ]);
});

test.each([
    ['best5k', 1],
    ['totalDistance', -1],
])('ranks on %s match a full sort after inserts, updates and deletes', async (board, sign) => {
    const { db } = server;
    await db.raw(
        'insert into users (email, display_name, friend_code) select n, n, n from generate_series(1, 300) n',
    );
    await db.raw(
        `insert into board_entries
        select id, ?, ? * (1200 + email::integer * 37 % 130) from users where email = friend_code`,
        [board, sign],
    );
    await db.raw('update board_entries set sort_key = sort_key - 20 where sort_key % 3 = 0');
    await db('users').whereLike('email', '%7').delete();

    const rows = await db('board_entries').orderBy(['sort_key', 'user_id']);
    const values = rows.map((row) => sign * row.sort_key);
    const expectedEntries = values.map((value) => ({ value, rank: values.indexOf(value) + 1 }));
    const secrets = createSecrets(server.config.APP_SECRET);
    for (const index of [0, 1, 49, 50, 51, 100, 175, 230, 269]) {
        const token = await createSession({ db, secrets }, rows[index].user_id);
        const client = createApiClient(server.url, { Authorization: `Bearer ${token}` });
        expect(await fetchBoard(client, board)).toMatchObject({
            entries: expectedEntries.slice(0, BOARD_TOP_COUNT),
            ownEntry: expectedEntries[index],
        });
    }
});
