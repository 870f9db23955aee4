import type { AccountStorage } from '@/storage/account-storage';
import type { ServiceContext } from '../context';
import type { HistoryRepository } from '../history-repository';
import { transferHistory } from '../sync/ownership';
import type { HealthService } from './health';
import type { SessionService } from './session';

interface AccountDependencies {
    session: SessionService;
    storage: AccountStorage;
    health: HealthService;
    repository: HistoryRepository;
}

/** What the user does with an account. A method rejects if the server refuses or is unreachable. */
export class AccountService {
    /** False in a build with no server address. */
    readonly hasServer: boolean;

    constructor(
        private readonly context: ServiceContext,
        private readonly dependencies: AccountDependencies,
    ) {
        this.hasServer = context.ports.backend !== null;
    }

    async requestSignInCode(email: string): Promise<void> {
        await this.dependencies.session.requireBackend().requestSignInCode(email);
    }

    async signIn(email: string, code: string): Promise<void> {
        const { session, health, storage } = this.dependencies;
        const login = await session.requireBackend().signIn(email, code);
        // The same address with a new id means that the old account was deleted elsewhere.
        const previousId = storage.readAccountId(login.account.email);
        if (previousId && previousId !== login.account.id) await this.releaseHistory(previousId);
        storage.writeAccountId(login.account);
        await health.restoreLink(login.account.id);
        await session.startSession(login);
    }

    /** Works offline: the token is forgotten whether or not the server can be told to revoke it. */
    async signOut(): Promise<void> {
        const { session, storage } = this.dependencies;
        const accountId = session.requireAccountId();
        const token = await storage.readToken('sessionToken', accountId);
        await session.endSession(accountId);
        if (!token) return;
        this.context.diagnostics.runIsolated('session.revoke', () =>
            session.requireBackend().bindToken(token).signOut(),
        );
    }

    setDisplayName(displayName: string): Promise<void> {
        return this.dependencies.session.updateAccount((backend) =>
            backend.setDisplayName(displayName),
        );
    }

    /** The account's workouts stay on the phone, and become local-only. */
    async deleteAccount(): Promise<void> {
        const { session, storage } = this.dependencies;
        const accountId = session.requireAccountId();
        const { email } = this.context.stores.account.getState().account!;
        await session.callBackendAs(accountId, (backend) => backend.deleteAccount());
        await session.endSession(accountId);
        await this.releaseHistory(accountId);
        storage.removeAccountId(email);
    }

    /** Picks up changes made on another phone, and the services that the server offers. */
    async refreshAccount(): Promise<void> {
        const { session, storage } = this.dependencies;
        const services = await session.requireBackend().fetchServices();
        this.context.stores.account.setState({ services });
        storage.writeServices(services);
        await session.updateAccount((backend) => backend.fetchAccount());
    }

    private async releaseHistory(deletedAccountId: string): Promise<void> {
        const { storage, repository } = this.dependencies;
        transferHistory(repository, deletedAccountId, null);
        storage.removeCursor(deletedAccountId);
        await storage.removeToken('healthToken', deletedAccountId);
    }
}
