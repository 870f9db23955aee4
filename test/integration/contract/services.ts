import { randomUUID } from 'node:crypto';
import { createScore, createUpload } from '../../../dev/server/testing/fixtures';
import { expectBackendError } from './expect-error';

export function defineServiceTests(subject) {
    async function createHealthRequest(session, decision = 'allow') {
        const consentUrl = await session.startHealthLink('rubato://health-link');
        const callbackUrl = await subject.submitConsent(consentUrl, decision);
        return {
            healthToken: await session.finishHealthLink(callbackUrl),
            summary: createUpload().summary,
        };
    }

    test('lists the outside services', async () => {
        expect(await subject.backend.fetchServices()).toEqual({
            gameNetworks: ['gameCenter', 'playGames'],
            health: { name: 'Sample Health' },
        });
    });

    test('counts a repeated score once, and keeps it after the workout is deleted', async () => {
        const session = await subject.signIn();
        const score = createScore({ distanceM: 5000 });
        await session.submitScore(score);
        await session.submitScore(score);
        await session.deleteWorkout(score.workoutId);
        const { ownEntry } = await session.fetchBoard({ board: 'totalDistance', scope: 'global' });
        expect(ownEntry.value).toBe(5000);
    });

    test('ranks best times among friends and among everyone', async () => {
        const [ana, friend, stranger] = [
            await subject.signIn(),
            await subject.signIn(),
            await subject.signIn(),
        ];
        await ana.addFriend(friend.account.friendCode);
        await ana.submitScore(createScore({ best5kS: 1500 }));
        await friend.submitScore(createScore({ best5kS: 1400 }));
        await stranger.submitScore(createScore({ best5kS: 1400 }));

        const friendsBoard = await ana.fetchBoard({ board: 'best5k', scope: 'friends' });
        const globalBoard = await ana.fetchBoard({ board: 'best5k', scope: 'global' });
        expect(friendsBoard.entries).toMatchObject([
            { rank: 1, value: 1400, isOwn: false },
            { rank: 2, value: 1500, isOwn: true },
        ]);
        expect(globalBoard.entries.map(({ rank }) => rank)).toEqual([1, 1, 3]);
    });

    test('refuses an impossible score', async () => {
        const session = await subject.signIn();
        await expectBackendError(
            session.submitScore(createScore({ movingTimeS: 60 })),
            'impossibleScore',
        );
    });

    test('connects and disconnects a game network', async () => {
        const session = await subject.signIn();
        const connected = await session.connectGameNetwork(subject.createProof('ana'));
        expect(connected.gameNetworks).toEqual(['playGames']);
        expect((await session.disconnectGameNetwork('playGames')).gameNetworks).toEqual([]);
    });

    test('sends to the health service until it is unlinked', async () => {
        const session = await subject.signIn();
        const request = await createHealthRequest(session);
        expect(await session.sendWorkout(request)).toBe('sent');
        await session.deleteHealthLink();
        expect(await session.sendWorkout(request)).toBe('linkRequired');
    });

    test("reports the health service's HTTP 500 as failed", async () => {
        const session = await subject.signIn();
        subject.setFaults({ isHealthServiceFailing: true });
        expect(await session.sendWorkout(await createHealthRequest(session))).toBe('failed');
    });

    test("does not accept another account's healthToken", async () => {
        const request = await createHealthRequest(await subject.signIn());
        const other = await subject.signIn();
        expect(await other.sendWorkout(request)).toBe('linkRequired');
    });

    test('refuses a health link without consent', async () => {
        await expectBackendError(
            createHealthRequest(await subject.signIn(), 'deny'),
            'healthLinkFailed',
        );
    });

    test('keeps one copy of repeated feedback, signed in or not', async () => {
        const feedback = {
            id: randomUUID(),
            text: 'The voice is too quiet.',
            createdAt: new Date().toISOString(),
        };
        await subject.backend.sendFeedback(feedback);
        await (await subject.signIn()).sendFeedback(feedback);
        expect(await subject.countFeedback(feedback.id)).toBe(1);
    });
}
