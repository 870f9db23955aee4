import type { AccountStorage } from '@/storage/account-storage';
import type { SendStatus } from '@/workout/send-status';
import type { StatusField, Workout } from '@/workout/workout';
import type { AccountService } from '../account/account';
import type { HealthService } from '../account/health';
import type { SessionService } from '../account/session';
import { tryWrite, type ServiceContext } from '../context';
import type { FeedbackService } from '../feedback';
import type { HistoryService } from '../history';
import type { HistoryRepository } from '../history-repository';
import { CloudPull } from './cloud-pull';
import { Outbox, type OutboxItem } from './outbox';
import { transferHistory } from './ownership';
import { TombstoneItems } from './tombstone-items';
import { WorkoutItems } from './workout-items';

interface SyncDependencies {
    account: AccountService;
    feedback: FeedbackService;
    health: HealthService;
    history: HistoryService;
    repository: HistoryRepository;
    session: SessionService;
    storage: AccountStorage;
}

/** Decides when the outbox sends and when the cloud is pulled. */
export class SyncService {
    private readonly accountSources: { listItems(): OutboxItem[] }[];
    private readonly outbox: Outbox;
    private readonly cloudPull: CloudPull;

    constructor(
        private readonly context: ServiceContext,
        private readonly dependencies: SyncDependencies,
    ) {
        const { session, repository, health, feedback, storage } = dependencies;
        this.accountSources = [
            new TombstoneItems(session, repository),
            new WorkoutItems(session, repository, health),
        ];
        this.outbox = new Outbox(context, () =>
            [feedback, ...this.accountSources].flatMap((source) => source.listItems()),
        );
        this.cloudPull = new CloudPull(context, session, repository, storage);
    }

    startSyncing(): void {
        const { ports, stores, diagnostics } = this.context;
        const { history, health, feedback } = this.dependencies;
        if (!ports.backend) return;

        for (const { outboxChanges } of [history, health, feedback]) {
            outboxChanges.subscribe(() => this.sendChanges());
        }
        this.outbox.passEnds.subscribe(() => this.publishStatuses());
        stores.account.subscribe(({ account }, previous) => {
            if (account?.id !== previous.account?.id) void this.syncNow();
        });
        // A phone keeps an app in memory for days, so opening it again counts as a launch.
        ports.lifecycle.onForegroundChange((isForeground) => {
            if (isForeground) void this.syncNow();
        });
        ports.network.onConnectivityChange((isOnline) => {
            const wasOnline = stores.sync.getState().isOnline;
            stores.sync.setState({ isOnline });
            void (isOnline && !wasOnline ? this.syncNow() : this.outbox.sendDueItems());
        });
        diagnostics.runIsolated('network.isOnline', async () => {
            stores.sync.setState({ isOnline: await ports.network.isOnline() });
        });
        void this.syncNow();
    }

    /** Never rejects: the stores show the outcome. */
    async syncNow(): Promise<void> {
        this.publishStatuses();
        await Promise.all([
            this.outbox.sendAllItems(),
            this.refreshAccount(),
            this.cloudPull.pullChanges(),
        ]);
        // A pull queues the scores of the workouts that it downloads.
        await this.outbox.sendDueItems();
    }

    /** Gives the phone's local-only workouts to the signed-in account. */
    uploadLocalWorkouts(): void {
        const { session, repository } = this.dependencies;
        this.queueChange(() => transferHistory(repository, null, session.getAccountId()));
    }

    resendWorkout(workout: Workout, field: StatusField): void {
        this.queueChange(() =>
            this.dependencies.repository.updateWorkout(workout, { [field]: 'pending' }),
        );
    }

    /** Includes deletions, which have no screen of their own. */
    resendFailedItems(): void {
        this.queueChange(() =>
            this.listAccountItems('failed').forEach((item) => item.setStatus('pending')),
        );
    }

    private queueChange(write: () => void): void {
        tryWrite(this.context, write);
        this.sendChanges();
    }

    private sendChanges(): void {
        this.publishStatuses();
        void this.outbox.sendDueItems();
    }

    private async refreshAccount(): Promise<void> {
        const { session, account, health } = this.dependencies;
        const accountId = session.getAccountId();
        if (!accountId) return;
        try {
            await health.refreshLinkState(accountId);
            await account.refreshAccount();
        } catch (error) {
            this.context.diagnostics.logFailure('account.refresh', error);
        }
    }

    private listAccountItems(status: SendStatus): OutboxItem[] {
        return this.accountSources
            .flatMap((source) => source.listItems())
            .filter((item) => item.getStatus() === status);
    }

    private publishStatuses(): void {
        this.dependencies.repository.publishChanges();
        this.context.stores.sync.setState({
            hasPendingItems: this.listAccountItems('pending').length > 0,
            hasFailedItems: this.listAccountItems('failed').length > 0,
        });
    }
}
