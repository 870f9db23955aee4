import type { Account, LoginResponse } from '@rubato/contract';
import { t } from '@/locale';
import { BackendError, getErrorCode, type AccountBackend, type Backend } from '@/ports/backend';
import type { AccountStorage } from '@/storage/account-storage';
import type { ServiceContext } from '../context';

type AccountCall<Result> = (backend: AccountBackend) => Promise<Result>;

/** Knows who is signed in, and makes each call with the token of the account that it is for. */
export class SessionService {
    constructor(
        private readonly context: ServiceContext,
        private readonly storage: AccountStorage,
    ) {
        if (!context.ports.backend) return;
        context.stores.account.setState({
            account: storage.readAccount(),
            services: storage.readServices(),
        });
    }

    getAccountId(): string | null {
        return this.context.stores.account.getState().account?.id ?? null;
    }

    requireAccountId(): string {
        const accountId = this.getAccountId();
        if (!accountId) throw new BackendError('unauthorized', 'No account is signed in');
        return accountId;
    }

    requireBackend(): Backend {
        const { backend } = this.context.ports;
        if (!backend) throw new BackendError('serviceNotConfigured', 'ports.backend is null');
        return backend;
    }

    /** The account is written last, so a kill cannot leave it without its token. */
    async startSession({ token, account }: LoginResponse): Promise<void> {
        await this.storage.writeToken('sessionToken', account.id, token);
        this.storeAccount(account);
    }

    /** Leaves the account's workouts and queued sends on the phone. */
    async endSession(accountId: string): Promise<void> {
        if (this.getAccountId() === accountId) {
            this.storage.removeAccount();
            this.context.stores.account.setState({ account: null });
        }
        await this.storage.removeToken('sessionToken', accountId);
    }

    async callBackend<Result>(call: AccountCall<Result>): Promise<Result> {
        return this.callBackendAs(this.requireAccountId(), call);
    }

    /** A 401 ends the session, and is rethrown. */
    async callBackendAs<Result>(accountId: string, call: AccountCall<Result>): Promise<Result> {
        const token = await this.storage.readToken('sessionToken', accountId);
        try {
            if (!token) throw new BackendError('unauthorized', 'The account has no session token');
            return await call(this.requireBackend().bindToken(token));
        } catch (error) {
            if (getErrorCode(error) === 'unauthorized') await this.expireSession(accountId, token);
            throw error;
        }
    }

    /** Stores the account that `call` resolves with, unless it has signed out meanwhile. */
    async updateAccount(call: AccountCall<Account>): Promise<void> {
        const account = await this.callBackend(call);
        if (this.getAccountId() === account.id) this.storeAccount(account);
    }

    private storeAccount(account: Account): void {
        this.storage.writeAccount(account);
        this.context.stores.account.setState({ account });
    }

    private async expireSession(accountId: string, rejectedToken: string | null): Promise<void> {
        const token = await this.storage.readToken('sessionToken', accountId);
        // A late 401 for an earlier session must not end the current one.
        if (token !== rejectedToken || this.getAccountId() !== accountId) return;
        await this.endSession(accountId);
        this.context.diagnostics.logEvent('session.expired');
        this.context.stores.toast.setState({ message: t('account.sessionExpired') });
    }
}
