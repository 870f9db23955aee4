import {
    accountSchema,
    cloudWorkoutSchema,
    friendListSchema,
    friendSchema,
    healthLinkFinishResponseSchema,
    healthLinkStartResponseSchema,
    healthSendResponseSchema,
    leaderboardSchema,
    workoutChangeSchema,
    workoutPageSchema,
} from '@rubato/contract';
import type { AccountBackend } from '@/ports/backend';
import type { HttpClient } from './http-client';

/**
 * With this header, React Native compresses a string body itself, off the JavaScript thread. Do not
 * compress it here: Android removes the header from a binary body.
 */
const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };

export function createAccountBackend(http: HttpClient): AccountBackend {
    return {
        signOut: () => http.requestNoContent({ method: 'POST', url: '/auth/logout' }),
        fetchAccount: () => http.requestJson(accountSchema, { url: '/account' }),
        setDisplayName: (displayName) =>
            http.requestJson(accountSchema, {
                method: 'PATCH',
                url: '/account',
                data: { displayName },
            }),
        deleteAccount: () => http.requestNoContent({ method: 'DELETE', url: '/account' }),
        sendFeedback: (data) => http.requestNoContent({ method: 'POST', url: '/feedback', data }),

        uploadWorkout: (data) =>
            http.requestJson(workoutChangeSchema, {
                method: 'POST',
                url: '/workouts',
                headers: GZIP_HEADERS,
                data,
            }),
        deleteWorkout: (id) => http.requestNoContent({ method: 'DELETE', url: `/workouts/${id}` }),
        fetchChanges: (cursor) =>
            http.requestJson(workoutPageSchema, { url: '/workouts', params: { cursor } }),
        fetchWorkout: (id) => http.requestJson(cloudWorkoutSchema, { url: `/workouts/${id}` }),

        submitScore: (data) =>
            http.requestNoContent({ method: 'POST', url: '/leaderboard/scores', data }),
        fetchBoard: (params) =>
            http.requestJson(leaderboardSchema, { url: '/leaderboard', params }),
        fetchFriends: async () =>
            (await http.requestJson(friendListSchema, { url: '/friends' })).friends,
        addFriend: (friendCode) =>
            http.requestJson(friendSchema, {
                method: 'POST',
                url: '/friends',
                data: { friendCode },
            }),
        removeFriend: (id) => http.requestNoContent({ method: 'DELETE', url: `/friends/${id}` }),
        connectGameNetwork: (data) =>
            http.requestJson(accountSchema, { method: 'POST', url: '/game-networks', data }),
        disconnectGameNetwork: (network) =>
            http.requestJson(accountSchema, { method: 'DELETE', url: `/game-networks/${network}` }),

        async startHealthLink(redirectUrl) {
            const config = { method: 'POST', url: '/health/link/start', data: { redirectUrl } };
            return (await http.requestJson(healthLinkStartResponseSchema, config)).authorizationUrl;
        },
        async finishHealthLink(callbackUrl) {
            const config = { method: 'POST', url: '/health/link/finish', data: { callbackUrl } };
            return (await http.requestJson(healthLinkFinishResponseSchema, config)).healthToken;
        },
        deleteHealthLink: () => http.requestNoContent({ method: 'DELETE', url: '/health/link' }),
        async sendWorkout(data) {
            const config = { method: 'POST', url: '/health/workouts', data };
            return (await http.requestJson(healthSendResponseSchema, config)).result;
        },
    };
}
