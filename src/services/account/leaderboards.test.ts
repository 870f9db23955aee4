import { startSyncFixture } from '../../../test/support/sync-phone';

async function connectWithProof(proof) {
    const gameNetwork = { name: 'gameCenter', requestProof: async () => proof };
    const fixture = await startSyncFixture({ ports: { gameNetwork } });
    await fixture.phone.services.leaderboards.connectGameNetwork();
    return fixture.server.listCalls('connectGameNetwork');
}

test('sends at most 1,000 friends of a player', async () => {
    const friendIds = Array.from({ length: 1500 }, (_, index) => `player-${index}`);
    const [call] = await connectWithProof({ network: 'gameCenter', friendIds });
    expect(call.args[0].friendIds).toHaveLength(1000);
});

test('sends nothing if the player cancels', async () => {
    expect(await connectWithProof(null)).toEqual([]);
});
