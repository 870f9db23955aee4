import { randomUUID } from 'node:crypto';
import { listenOnLoopback } from '../../../dev/server/loopback';
import { createScore, createUpload } from '../../../dev/server/testing/fixtures';
import { startTestServer } from '../../../dev/server/testing/test-server';
import { deleteExpiredData } from '../jobs/delete-expired-data';

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

let user;
let playerName;
let gameCenter;
let playGames;
beforeEach(async () => {
    user = await server.signIn();
    playerName = randomUUID();
    ({ gameCenter, playGames } = server.standIns);
});

function submitProof(proof, client = user) {
    return client.post('/game-networks', proof);
}

async function submitScore(overrides = {}) {
    await user.post('/leaderboard/scores', createScore(overrides));
    await server.waitForJobs();
}

function uploadNightWorkout() {
    return user.post('/workouts', createUpload({ startedAt: '2026-05-01T23:10:00.000Z' }));
}

async function countRankedFriends() {
    return (await user.get('/leaderboard?board=totalDistance&scope=friends')).body.entries.length;
}

/** The friend is the third id, which Play Games returns on a second page. */
async function connectWithFriend(network) {
    const friend = await server.signIn();
    const friendName = randomUUID();
    await friend.post('/leaderboard/scores', createScore());
    await submitProof(server.standIns[network].createProof(friendName), friend);
    await submitProof(
        server.standIns[network].createProof(playerName, ['first', 'second', friendName]),
    );
    await server.waitForJobs();
}

describe.each(['gameCenter', 'playGames'])('%s', (network) => {
    test("adds the network's friends to the board until it is disconnected", async () => {
        await connectWithFriend(network);
        expect(await countRankedFriends()).toBe(1);
        await user.delete(`/game-networks/${network}`);
        expect(await countRankedFriends()).toBe(0);
    });

    test('connects a player to one account only', async () => {
        await submitProof(server.standIns[network].createProof(playerName), await server.signIn());
        const { body } = await submitProof(server.standIns[network].createProof(playerName));
        expect(body.error.code).toBe('playerAlreadyConnected');
    });
});

describe('Game Center', () => {
    function listSubmissions(resourceName) {
        return gameCenter.submissions
            .filter(({ scopedPlayerId }) => scopedPlayerId === `A:${playerName}`)
            .filter(({ vendorIdentifier }) => vendorIdentifier === `app.rubato.${resourceName}`)
            .map((submission) => submission.score ?? submission.percentageAchieved);
    }

    test('receives current totals, and unchanged values only once', async () => {
        await uploadNightWorkout();
        await submitProof(gameCenter.createProof(playerName));
        await submitScore({ best5kS: 1500 });
        await submitScore({ best5kS: 1600 });
        expect(['totalDistance', 'best5k', 'nightOwl'].map(listSubmissions)).toEqual([
            ['5000', '10000'],
            ['1500'],
            [100],
        ]);
    });

    test('receives a score that was submitted during its outage', async () => {
        await submitProof(gameCenter.createProof(playerName));
        await server.waitForJobs();
        gameCenter.behavior.forcedStatus = 429;
        expect((await user.post('/leaderboard/scores', createScore())).status).toBe(204);
        await server.waitForFailedJob();
        gameCenter.behavior.forcedStatus = null;
        await server.retryJobs();
        await server.waitForJobs();
        expect(listSubmissions('totalDistance')).toEqual(['5000']);
    });

    test("rejects another player's signature", async () => {
        const { body } = await submitProof({
            ...gameCenter.createProof(playerName),
            teamPlayerId: 'T:other',
        });
        expect(body.error).toEqual({ code: 'invalidProof', message: 'signature is invalid' });
    });

    test('rejects an old proof', async () => {
        const { body } = await submitProof(
            gameCenter.createProof(playerName, [], Date.now() - 11 * 60_000),
        );
        expect(body.error.message).toContain('timestampMs');
    });

    test.each(['expired.cer', 'self-signed.cer', 'redirect.cer', '../public-key/valid.cer'])(
        'rejects the certificate %s',
        async (fileName) => {
            const publicKeyUrl = `${gameCenter.env.GAME_CENTER_PUBLIC_KEY_URL}/${fileName}`;
            const { body } = await submitProof({
                ...gameCenter.createProof(playerName),
                publicKeyUrl,
            });
            expect(body.error.code).toBe('invalidProof');
        },
    );

    test('never requests a certificate from another host', async () => {
        const handleRequest = jest.fn((_request, response) => response.end());
        const otherHost = await listenOnLoopback(handleRequest);
        const publicKeyUrl = `${otherHost.url}/public-key/valid.cer`;
        const { status } = await submitProof({
            ...gameCenter.createProof(playerName),
            publicKeyUrl,
        });
        await otherHost.stop();
        expect(status).toBe(422);
        expect(handleRequest).not.toHaveBeenCalled();
    });

    test('keeps the game player id bound after a disconnect', async () => {
        await submitProof(gameCenter.createProof(playerName));
        await user.delete('/game-networks/gameCenter');
        const { body } = await submitProof({
            ...gameCenter.createProof(playerName),
            gamePlayerId: 'A:other',
        });
        expect(body.error.message).toContain('bound to another player');
    });
});

describe('Play Games', () => {
    test('receives earlier scores and achievements on connecting, with times in ms', async () => {
        await uploadNightWorkout();
        await submitScore({ best5kS: 1500 });
        await submitProof(playGames.createProof(playerName));
        await server.waitForJobs();
        expect(playGames.players.get(playerName)).toMatchObject({
            scores: { totalDistance: 5000, best5k: 1_500_000 },
            achievements: new Set(['nightOwl']),
        });
    });

    test('rejects a used auth code', async () => {
        const proof = playGames.createProof(playerName);
        await submitProof(proof);
        expect((await submitProof(proof)).body.error.code).toBe('invalidProof');
    });

    test('connects without consent to the friend list', async () => {
        const { body } = await submitProof(playGames.createProof(playerName, null));
        expect(body.gameNetworks).toEqual(['playGames']);
    });

    test('disconnects a player who has revoked access', async () => {
        await submitProof(playGames.createProof(playerName));
        playGames.players.get(playerName).isRevoked = true;
        await submitScore();
        expect((await user.get('/account')).body.gameNetworks).toEqual([]);
    });

    test('deletes a friend list before it is 30 days old', async () => {
        await connectWithFriend('playGames');
        await server.db.raw(
            "update game_players set friends_updated_at = now() - interval '29.5 days'",
        );
        await deleteExpiredData(server.db);
        expect(await countRankedFriends()).toBe(0);
    });
});
