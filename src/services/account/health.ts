import { workoutSummarySchema } from '@rubato/contract';
import { t } from '@/locale';
import { BackendError } from '@/ports/backend';
import type { AccountStorage } from '@/storage/account-storage';
import { Emitter } from '@/utils/emitter';
import { isUnsent, type SendStatus } from '@/workout/send-status';
import type { Workout } from '@/workout/workout';
import type { ServiceContext } from '../context';
import type { HistoryRepository } from '../history-repository';
import type { ProfileService } from '../profile';
import type { SessionService } from './session';

interface HealthDependencies {
    session: SessionService;
    storage: AccountStorage;
    profile: ProfileService;
    repository: HistoryRepository;
}

/** The link to the health service. It has expired if `healthLinked` is set and its token is gone. */
export class HealthService {
    readonly outboxChanges = new Emitter();

    constructor(
        private readonly context: ServiceContext,
        private readonly dependencies: HealthDependencies,
    ) {}

    /** Does nothing if the user closes the consent page. */
    async linkService(): Promise<void> {
        const { session, storage } = this.dependencies;
        const { authBrowser } = this.context.ports;
        const accountId = session.requireAccountId();
        const healthToken = await session.callBackendAs(accountId, async (backend) => {
            const consentUrl = await backend.startHealthLink(authBrowser.getRedirectUrl());
            const callbackUrl = await authBrowser.openAuthSession(consentUrl);
            return callbackUrl && backend.finishHealthLink(callbackUrl);
        });
        if (!healthToken) return;
        await storage.writeToken('healthToken', accountId, healthToken);
        if (session.getAccountId() === accountId) this.setLinked(true);
        this.replaceUnsentStatuses(accountId, 'pending');
    }

    async unlinkService(): Promise<void> {
        const { session, storage } = this.dependencies;
        const accountId = session.requireAccountId();
        await session.callBackendAs(accountId, (backend) => backend.deleteHealthLink());
        this.replaceUnsentStatuses(accountId, 'none');
        if (session.getAccountId() === accountId) this.setLinked(false);
        await storage.removeToken('healthToken', accountId);
    }

    /** A link belongs to its account, and applies again when that account signs in. */
    async restoreLink(accountId: string): Promise<void> {
        this.setLinked((await this.readToken(accountId)) !== null);
    }

    async refreshLinkState(accountId: string): Promise<void> {
        const healthToken = await this.readToken(accountId);
        if (this.dependencies.session.getAccountId() !== accountId) return;
        const { account, profile } = this.context.stores;
        account.setState({ isHealthLinkExpired: profile.getState().healthLinked && !healthToken });
    }

    /** Rejects if the send should be retried. */
    async sendWorkout(accountId: string, workout: Workout): Promise<'sent' | 'failed'> {
        const healthToken = await this.readToken(accountId);
        if (!healthToken) return 'failed';
        const result = await this.dependencies.session.callBackendAs(accountId, (backend) =>
            backend.sendWorkout({ healthToken, summary: workoutSummarySchema.parse(workout) }),
        );
        if (result === 'sent' || result === 'failed') return result;

        const isRelinked = healthToken !== (await this.readToken(accountId));
        if (result === 'retryLater' || isRelinked) throw new BackendError('upstreamUnavailable');
        await this.expireLink(accountId);
        return 'failed';
    }

    private async expireLink(accountId: string): Promise<void> {
        await this.dependencies.storage.removeToken('healthToken', accountId);
        await this.refreshLinkState(accountId);
        this.context.stores.toast.setState({ message: t('health.expiredToast') });
    }

    private readToken(accountId: string): Promise<string | null> {
        return this.dependencies.storage.readToken('healthToken', accountId);
    }

    private setLinked(healthLinked: boolean): void {
        this.dependencies.profile.updateProfile({ healthLinked });
        this.context.stores.account.setState({ isHealthLinkExpired: false });
    }

    private replaceUnsentStatuses(accountId: string, healthStatus: SendStatus): void {
        const { repository } = this.dependencies;
        repository
            .listWorkouts(accountId)
            .filter((workout) => isUnsent(workout.healthStatus))
            .forEach((workout) => repository.updateWorkout(workout, { healthStatus }));
        repository.publishChanges();
        this.outboxChanges.emit();
    }
}
