import type { AccountBackend } from '@/ports/backend';
import type { Tombstone } from '@/storage/outbox-storage';
import type { SendStatus } from '@/workout/send-status';
import type { SessionService } from '../account/session';
import type { HistoryRepository } from '../history-repository';
import type { OutboxItem } from './outbox';

/** The outbox items of deleted workouts: the deletion, and a score that was still waiting. */
export class TombstoneItems {
    constructor(
        private readonly session: SessionService,
        private readonly repository: HistoryRepository,
    ) {}

    listItems(): OutboxItem[] {
        return this.repository.tombstones.listRecords().flatMap((tombstone) => {
            const { id, score } = tombstone;
            const items = [
                this.createItem(tombstone, 'cloudStatus', (backend) => backend.deleteWorkout(id)),
            ];
            if (score) {
                items.push(
                    this.createItem(tombstone, 'leaderboardStatus', (backend) =>
                        backend.submitScore(score),
                    ),
                );
            }
            return items;
        });
    }

    private createItem(
        { id, userId }: Tombstone,
        field: 'cloudStatus' | 'leaderboardStatus',
        call: (backend: AccountBackend) => Promise<void>,
    ): OutboxItem {
        const { session, repository } = this;

        function getStatus(): SendStatus {
            if (session.getAccountId() !== userId) return 'none';
            return repository.tombstones.findRecord(id)?.[field] ?? 'none';
        }

        function setStatus(status: SendStatus): void {
            const tombstone = repository.tombstones.findRecord(id);
            if (tombstone) repository.putTombstone({ ...tombstone, [field]: status });
        }

        return {
            key: `tombstone.${field}.${id}`,
            getStatus,
            setStatus,
            async send() {
                await session.callBackendAs(userId, call);
                setStatus('sent');
            },
        };
    }
}
