import {
    displayNameSchema,
    friendCodeSchema,
    isScorePossible,
    workoutUploadSchema,
    type Friend,
} from '@rubato/contract';
import { union, without } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { BackendError, type AccountBackend } from '@/ports/backend';
import type { MemoryServer } from '.';
import type { MemoryUser } from './memory-user';

function convertToFriend({ account }: MemoryUser): Friend {
    return { id: account.id, displayName: account.displayName };
}

export function createAccountMethods(server: MemoryServer, token: string): AccountBackend {
    function requireUser(): MemoryUser {
        const user = server.listUsers().find(({ sessionTokens }) => sessionTokens.has(token));
        if (!user) throw new BackendError('unauthorized');
        return user;
    }

    /** Makes a method that checks the token first. */
    function authorize<Args extends unknown[], Result>(
        handle: (user: MemoryUser, ...args: Args) => Result,
    ) {
        return async (...args: Args) => handle(requireUser(), ...args);
    }

    return {
        signOut: authorize((user) => void user.sessionTokens.delete(token)),
        fetchAccount: authorize((user) => user.account),
        setDisplayName: authorize(({ account }, displayName) => {
            account.displayName = displayNameSchema.parse(displayName);
            return account;
        }),
        deleteAccount: authorize((user) => {
            user.friends.forEach((friend) => friend.friends.delete(user));
            server.usersByEmail.delete(user.account.email);
        }),
        sendFeedback: authorize((user, feedback) =>
            server.storeFeedback(feedback, user.account.id),
        ),

        uploadWorkout: authorize((user, upload) =>
            user.cloud.uploadWorkout(workoutUploadSchema.parse(upload)),
        ),
        deleteWorkout: authorize((user, id) => user.cloud.deleteWorkout(id)),
        fetchChanges: authorize((user, cursor?) => user.cloud.getPage(cursor)),
        fetchWorkout: authorize((user, id) => user.cloud.getWorkout(id)),

        submitScore: authorize(({ scoresByWorkoutId }, score) => {
            if (!isScorePossible(score)) throw new BackendError('impossibleScore');
            if (!scoresByWorkoutId.has(score.workoutId))
                scoresByWorkoutId.set(score.workoutId, score);
        }),
        fetchBoard: authorize((user, { board, scope }) =>
            user.rankUsers(
                scope === 'global' ? server.listUsers() : [user, ...user.friends],
                board,
            ),
        ),
        fetchFriends: authorize((user) => [...user.friends].map(convertToFriend)),
        addFriend: authorize((user, code) => {
            const friendCode = friendCodeSchema.parse(code);
            const friend = server
                .listUsers()
                .find(({ account }) => account.friendCode === friendCode);
            if (!friend) throw new BackendError('unknownFriendCode');
            if (friend === user) throw new BackendError('ownFriendCode');
            user.friends.add(friend);
            friend.friends.add(user);
            return convertToFriend(friend);
        }),
        removeFriend: authorize((user, id) => {
            const friend = [...user.friends].find(({ account }) => account.id === id);
            if (!friend) return;
            user.friends.delete(friend);
            friend.friends.delete(user);
        }),
        connectGameNetwork: authorize(({ account }, { network }) => {
            account.gameNetworks = union(account.gameNetworks, [network]);
            return account;
        }),
        disconnectGameNetwork: authorize(({ account }, network) => {
            account.gameNetworks = without(account.gameNetworks, network);
            return account;
        }),

        startHealthLink: authorize(() => 'https://health.example/authorize'),
        finishHealthLink: authorize((user, callbackUrl) => {
            if (!new URL(callbackUrl).searchParams.has('code'))
                throw new BackendError('healthLinkFailed');
            const healthToken = randomUUID();
            user.healthTokens.add(healthToken);
            return healthToken;
        }),
        deleteHealthLink: authorize((user) => user.healthTokens.clear()),
        sendWorkout: authorize((user, { healthToken }) =>
            user.healthTokens.has(healthToken) ? server.healthResult : 'linkRequired',
        ),
    };
}
