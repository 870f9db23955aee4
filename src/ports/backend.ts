import type {
    Account,
    ApiErrorCode,
    CloudWorkout,
    ConfiguredServices,
    FeedbackRequest,
    Friend,
    GameNetworkName,
    GameNetworkProof,
    HealthSendRequest,
    HealthSendResult,
    Leaderboard,
    LeaderboardQuery,
    LoginResponse,
    Score,
    WorkoutChange,
    WorkoutPage,
    WorkoutUpload,
} from '@rubato/contract';

/** `unreachable` is a timeout, a network error, or a response that is not the server's. */
export type BackendErrorCode = ApiErrorCode | 'unreachable';

export class BackendError extends Error {
    override readonly name = 'BackendError';

    constructor(
        readonly code: BackendErrorCode,
        message: string = code,
    ) {
        super(message);
    }
}

export function getErrorCode(error: unknown): BackendErrorCode | null {
    return error instanceof BackendError ? error.code : null;
}

/** The Rubato server. A call that fails rejects with a `BackendError`. */
export interface Backend {
    fetchServices(): Promise<ConfiguredServices>;
    requestSignInCode(email: string): Promise<void>;
    signIn(email: string, code: string): Promise<LoginResponse>;
    sendFeedback(feedback: FeedbackRequest): Promise<void>;
    bindToken(token: string): AccountBackend;
}

/** The calls of one session. Its token is fixed, so no call can reach another account. */
export interface AccountBackend {
    signOut(): Promise<void>;
    fetchAccount(): Promise<Account>;
    setDisplayName(displayName: string): Promise<Account>;
    deleteAccount(): Promise<void>;
    sendFeedback(feedback: FeedbackRequest): Promise<void>;

    /** Resolves with the cloud's state afterwards: a later edit or a deletion may have won. */
    uploadWorkout(upload: WorkoutUpload): Promise<WorkoutChange>;
    deleteWorkout(id: string): Promise<void>;
    fetchChanges(cursor?: string): Promise<WorkoutPage>;
    fetchWorkout(id: string): Promise<CloudWorkout>;

    submitScore(score: Score): Promise<void>;
    fetchBoard(query: LeaderboardQuery): Promise<Leaderboard>;
    fetchFriends(): Promise<Friend[]>;
    addFriend(friendCode: string): Promise<Friend>;
    removeFriend(id: string): Promise<void>;
    connectGameNetwork(proof: GameNetworkProof): Promise<Account>;
    disconnectGameNetwork(network: GameNetworkName): Promise<Account>;

    /** Resolves with the URL of the health service's consent page. */
    startHealthLink(redirectUrl: string): Promise<string>;
    /** Resolves with the `healthToken`. */
    finishHealthLink(callbackUrl: string): Promise<string>;
    deleteHealthLink(): Promise<void>;
    /** Sends a workout to the health service. */
    sendWorkout(request: HealthSendRequest): Promise<HealthSendResult>;
}
