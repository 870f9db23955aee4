import {
    emailSchema,
    feedbackRequestSchema,
    GAME_NETWORK_NAMES,
    signInCodeSchema,
    type FeedbackRequest,
    type HealthSendResult,
    type LoginResponse,
} from '@rubato/contract';
import { cloneDeep } from 'es-toolkit';
import { randomInt, randomUUID } from 'node:crypto';
import { ZodError } from 'zod';
import { BackendError, type Backend, type BackendErrorCode } from '@/ports/backend';
import { createAccountMethods } from './account-methods';
import { interceptBackend, type BackendCall } from './intercept-backend';
import { MemoryUser } from './memory-user';

type CallHook = (call: BackendCall) => void | Promise<void>;

/** The server in memory, for unit tests. It passes the same contract tests as the real one. */
export class MemoryServer {
    readonly calls: BackendCall[] = [];
    readonly usersByEmail = new Map<string, MemoryUser>();
    readonly codesByEmail = new Map<string, string>();
    readonly feedbackById = new Map<string, FeedbackRequest & { userId: string | null }>();
    /** Refuses every request: `unreachable` is a network error, and `internalError` HTTP 500. */
    failureCode: BackendErrorCode | null = null;
    /** `failed` is the health service's HTTP 500. */
    healthResult: HealthSendResult = 'sent';
    /** Wait in it to delay a request, or throw to refuse it. */
    beforeRequest: CallHook = () => {};
    /** Wait in it to delay a response, or throw to drop it. */
    beforeResponse: CallHook = () => {};

    readonly backend: Backend = interceptBackend(
        {
            fetchServices: async () => ({
                gameNetworks: [...GAME_NETWORK_NAMES],
                health: { name: 'Sample Health' },
            }),
            requestSignInCode: async (email) => {
                this.codesByEmail.set(
                    emailSchema.parse(email),
                    String(randomInt(100_000, 1_000_000)),
                );
            },
            signIn: async (email, code) =>
                this.redeemCode(emailSchema.parse(email), signInCodeSchema.parse(code)),
            sendFeedback: async (feedback) => this.storeFeedback(feedback, null),
            bindToken: (token) => createAccountMethods(this, token),
        },
        (call, proceed) => this.handleCall(call, proceed),
    );

    listUsers(): MemoryUser[] {
        return [...this.usersByEmail.values()];
    }

    listCalls(name: BackendCall['name']): BackendCall[] {
        return this.calls.filter((call) => call.name === name);
    }

    storeFeedback(feedback: FeedbackRequest, userId: string | null): void {
        if (this.feedbackById.has(feedback.id)) return;
        this.feedbackById.set(feedback.id, { ...feedbackRequestSchema.parse(feedback), userId });
    }

    private redeemCode(email: string, code: string): LoginResponse {
        if (this.codesByEmail.get(email) !== code) throw new BackendError('invalidCode');
        this.codesByEmail.delete(email);
        const user = this.usersByEmail.get(email) ?? new MemoryUser(email);
        this.usersByEmail.set(email, user);
        const token = randomUUID();
        user.sessionTokens.add(token);
        return { token, account: user.account };
    }

    private async handleCall(call: BackendCall, proceed: () => Promise<unknown>): Promise<unknown> {
        this.calls.push(call);
        await this.beforeRequest(call);
        if (this.failureCode) throw new BackendError(this.failureCode);
        const response = await proceed().then(cloneDeep, (error: unknown) => {
            throw error instanceof ZodError
                ? new BackendError('invalidRequest', error.message)
                : error;
        });
        await this.beforeResponse(call);
        return response;
    }
}
