import Constants from 'expo-constants';
import { nativeModules } from '../../test/device/native/registry';
import { createGameNetwork } from './game-network';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test('is null in a build that links no game network', () => {
    expect(createGameNetwork()).toBeNull();
});

describe('Game Center', () => {
    const IDENTITY = { teamPlayerId: 'T:1', gamePlayerId: 'A:1', signature: 'c2ln' };

    function requestProof(overrides = {}) {
        nativeModules.set('RubatoGameCenter', {
            signIn: async () => true,
            fetchIdentity: async () => IDENTITY,
            loadFriendIds: async () => ['A:2'],
            ...overrides,
        });
        return createGameNetwork().requestProof();
    }

    test('returns the identity and the friends', async () => {
        expect(await requestProof()).toEqual({
            network: 'gameCenter',
            ...IDENTITY,
            friendIds: ['A:2'],
        });
    });

    test('connects a player who does not share their friends', async () => {
        const proof = await requestProof({
            loadFriendIds: () => Promise.reject(new Error('Denied')),
        });
        expect(proof.friendIds).toEqual([]);
    });

    test('returns null when the player cancels', async () => {
        expect(await requestProof({ signIn: async () => false })).toBeNull();
    });
});

describe('Play Games', () => {
    function requestProof(isSignedIn) {
        Constants.expoConfig.extra = { playGamesServerClientId: 'web-client' };
        nativeModules.set('RubatoPlayGames', {
            signIn: async () => isSignedIn,
            requestServerAuthCode: async (clientId) => `code for ${clientId}`,
        });
        return createGameNetwork().requestProof();
    }

    test("returns an auth code for the server's client", async () => {
        expect(await requestProof(true)).toEqual({
            network: 'playGames',
            serverAuthCode: 'code for web-client',
        });
    });

    test('returns null when the player cancels', async () => {
        expect(await requestProof(false)).toBeNull();
    });
});
