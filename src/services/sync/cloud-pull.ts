import type { WorkoutChange, WorkoutPage } from '@rubato/contract';
import { BackendError, getErrorCode, type AccountBackend } from '@/ports/backend';
import type { AccountStorage } from '@/storage/account-storage';
import { CoalescedTask } from '@/utils/coalesced-task';
import type { SessionService } from '../account/session';
import type { ServiceContext } from '../context';
import type { HistoryRepository } from '../history-repository';
import { applyCloudAchievements, applyCloudChange } from './cloud-change';
import { createOwnership } from './ownership';

/** A pull skips a workout that fails to download, and gives up after this many in a row. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

/** Brings the cloud's workouts, edits, deletions and achievements to the phone. */
export class CloudPull {
    private readonly task = new CoalescedTask(() => this.runPull());

    constructor(
        private readonly context: ServiceContext,
        private readonly session: SessionService,
        private readonly repository: HistoryRepository,
        private readonly storage: AccountStorage,
    ) {}

    pullChanges(): Promise<void> {
        return this.task.requestRun();
    }

    private async runPull(): Promise<void> {
        const { stores, diagnostics } = this.context;
        const accountId = this.session.getAccountId();
        if (!accountId) return;
        stores.sync.setState({ pullStatus: 'running' });
        const isComplete = await this.pullPages(accountId).catch((error: unknown) => {
            diagnostics.logFailure('cloud.pull', error);
            return false;
        });
        this.repository.publishChanges();
        stores.sync.setState({ pullStatus: isComplete ? 'idle' : 'failed' });
    }

    /** Returns false if a workout was skipped. The stored cursor then stays before it. */
    private async pullPages(accountId: string): Promise<boolean> {
        let cursor = this.storage.readCursor(accountId);
        let isComplete = true;
        let consecutiveFailureCount = 0;
        let page: WorkoutPage;
        do {
            page = await this.fetchWhileSignedIn(accountId, (backend) =>
                backend.fetchChanges(cursor),
            );
            applyCloudAchievements(this.repository, accountId, page.achievements);
            for (const change of page.changes) {
                const isApplied = await this.tryApplyChange(accountId, change);
                isComplete &&= isApplied;
                consecutiveFailureCount = isApplied ? 0 : consecutiveFailureCount + 1;
                if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) return false;
            }
            cursor = page.cursor;
            if (isComplete) this.storage.writeCursor(accountId, cursor);
        } while (page.hasMore);
        return isComplete;
    }

    private async tryApplyChange(accountId: string, change: WorkoutChange): Promise<boolean> {
        const { repository } = this;
        try {
            if (repository.findWorkout(change.id)) {
                applyCloudChange(repository, accountId, change);
            } else if (change.state === 'stored' && !repository.tombstones.findRecord(change.id)) {
                await this.downloadWorkout(accountId, change.id);
            }
            return true;
        } catch (error) {
            const isDeletedSince = getErrorCode(error) === 'notFound';
            if (!isDeletedSince) this.context.diagnostics.logFailure('cloud.download', error);
            return isDeletedSince;
        }
    }

    private async downloadWorkout(accountId: string, id: string): Promise<void> {
        const { summary, track } = await this.fetchWhileSignedIn(accountId, (backend) =>
            backend.fetchWorkout(id),
        );
        // The score is queued, in case the recording phone never sent it. A repeat is ignored.
        this.repository.insertWorkout(
            { ...summary, ...createOwnership(accountId), status: 'saved', cloudStatus: 'sent' },
            track,
        );
    }

    private async fetchWhileSignedIn<Result>(
        accountId: string,
        call: (backend: AccountBackend) => Promise<Result>,
    ): Promise<Result> {
        const result = await this.session.callBackendAs(accountId, call);
        if (this.session.getAccountId() === accountId) return result;
        throw new BackendError('unauthorized', 'The account signed out during the request');
    }
}
