import {
    computeScore,
    decodeTrack,
    isScorePossible,
    type Score,
    type EncodedTrack,
} from '@rubato/contract';
import { HistoryStorage, type OwnedAchievement } from '@/storage/history-storage';
import { openOutboxStorage, type RecordCollection, type Tombstone } from '@/storage/outbox-storage';
import { isUnsent } from '@/workout/send-status';
import { addSyncStatus, type StoredWorkout, type Workout } from '@/workout/workout';
import type { ServiceContext } from './context';

const PUBLISH_INTERVAL_MS = 1000;

/**
 * The stored history, which the user and the sync both change. A write throws if it fails. Sorting
 * the list for the screens is not part of each write: call `publishChanges` after the last one.
 */
export class HistoryRepository {
    readonly tombstones: RecordCollection<Tombstone>;
    private readonly storage: HistoryStorage;
    private readonly workoutsById: Map<string, Workout>;
    private hasUnpublishedChanges = true;
    private publishedAtUptimeMs = 0;

    constructor(private readonly context: ServiceContext) {
        this.storage = new HistoryStorage(context.ports.storage);
        this.tombstones = openOutboxStorage(context.ports.storage).tombstones;
        this.workoutsById = new Map(
            this.storage.readWorkouts().map((workout) => [workout.id, workout]),
        );
        this.finishInterruptedDeletions();
        this.publishChanges();
    }

    findWorkout(id: string): Workout | undefined {
        return this.workoutsById.get(id);
    }

    /** Newest first. A `userId` of null lists the local-only workouts. */
    listWorkouts(userId: string | null): Workout[] {
        return this.sortWorkouts().filter((workout) => workout.userId === userId);
    }

    readTrack(workout: Workout): EncodedTrack {
        return this.storage.readTrack(workout);
    }

    /** Null if the server would refuse it, as for a ride that was recorded as a run. */
    computeValidScore(workout: Workout): Score | null {
        const score = computeScore(workout, decodeTrack(this.readTrack(workout)));
        return isScorePossible(score) ? score : null;
    }

    /** The record is written last, so a kill cannot leave a workout without its track. */
    insertWorkout(
        workout: StoredWorkout,
        track: EncodedTrack,
        achievements: OwnedAchievement[] = [],
    ): void {
        this.storage.writeTrack(workout, track);
        achievements.forEach((achievement) => this.storage.writeAchievement(achievement));
        this.putWorkout(workout);
    }

    /** Does nothing if the workout has since been deleted or changed its owner. */
    updateWorkout(
        { id, userId }: Pick<Workout, 'id' | 'userId'>,
        change: Partial<StoredWorkout>,
    ): void {
        const workout = this.findWorkout(id);
        if (workout?.userId === userId) this.putWorkout({ ...workout, ...change });
    }

    /** `cloudStatus` is `sent` if the deletion came from the cloud. */
    deleteWorkout(workout: Workout, cloudStatus: 'pending' | 'sent'): void {
        const { id, userId } = workout;
        if (userId) {
            const score = isUnsent(workout.leaderboardStatus)
                ? this.computeValidScore(workout)
                : null;
            const leaderboardStatus = score ? workout.leaderboardStatus : 'none';
            // This write commits the deletion: after a kill, the next launch does the rest.
            this.putTombstone({ id, userId, cloudStatus, leaderboardStatus, score });
        }
        this.storage.removeWorkout(workout);
        this.workoutsById.delete(id);
        this.markChanged();
    }

    /** A tombstone is kept only while it has something to send. */
    putTombstone(tombstone: Tombstone): void {
        if (isUnsent(tombstone.cloudStatus) || isUnsent(tombstone.leaderboardStatus)) {
            this.tombstones.putRecord(tombstone);
        } else {
            this.tombstones.removeRecord(tombstone.id);
        }
    }

    listAchievements(): OwnedAchievement[] {
        return this.storage.readAchievements();
    }

    putAchievement(achievement: OwnedAchievement): void {
        this.storage.writeAchievement(achievement);
        this.markChanged();
    }

    publishChanges(): void {
        if (!this.hasUnpublishedChanges) return;
        this.hasUnpublishedChanges = false;
        this.publishedAtUptimeMs = this.context.ports.clock.getUptimeMs();
        this.context.stores.history.setState({
            workouts: this.sortWorkouts(),
            achievements: this.listAchievements().map(({ userId, ...achievement }) => achievement),
        });
    }

    private putWorkout(workout: StoredWorkout): void {
        this.storage.writeWorkout(workout);
        this.workoutsById.set(workout.id, addSyncStatus(workout));
        this.markChanged();
    }

    /** Shows the progress of a long upload or restore. */
    private markChanged(): void {
        this.hasUnpublishedChanges = true;
        const elapsedMs = this.context.ports.clock.getUptimeMs() - this.publishedAtUptimeMs;
        if (elapsedMs >= PUBLISH_INTERVAL_MS) this.publishChanges();
    }

    private sortWorkouts(): Workout[] {
        return [...this.workoutsById.values()].sort((a, b) => (a.startedAt < b.startedAt ? 1 : -1));
    }

    private finishInterruptedDeletions(): void {
        for (const { id } of this.tombstones.listRecords()) {
            const workout = this.findWorkout(id);
            if (!workout) continue;
            this.workoutsById.delete(id);
            this.context.diagnostics.runIsolated('storage.write', () =>
                this.storage.removeWorkout(workout),
            );
        }
    }
}
