import type { StoredWorkout } from '@/workout/workout';
import type { HistoryRepository } from '../history-repository';

type Ownership = Pick<
    StoredWorkout,
    'userId' | 'cloudStatus' | 'leaderboardStatus' | 'healthStatus'
>;

/** The fields that give a workout to an account and queue its sends. Null makes it local-only. */
export function createOwnership(userId: string | null, isHealthLinked = false): Ownership {
    const status = userId ? 'pending' : 'none';
    return {
        userId,
        cloudStatus: status,
        leaderboardStatus: status,
        healthStatus: isHealthLinked ? status : 'none',
    };
}

/** Moves local-only history into an account, or a deleted account's history out of it. */
export function transferHistory(
    repository: HistoryRepository,
    fromUserId: string | null,
    toUserId: string | null,
): void {
    try {
        repository
            .listAchievements()
            .filter(({ userId }) => userId === fromUserId)
            .forEach((achievement) =>
                repository.putAchievement({ ...achievement, userId: toUserId }),
            );
        repository
            .listWorkouts(fromUserId)
            .forEach((workout) => repository.updateWorkout(workout, createOwnership(toUserId)));
        repository.tombstones
            .listRecords()
            .filter(({ userId }) => userId === fromUserId)
            .forEach(({ id }) => repository.tombstones.removeRecord(id));
    } finally {
        repository.publishChanges();
    }
}
