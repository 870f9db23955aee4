import { mergeEdits, type Achievement, type WorkoutChange } from '@rubato/contract';
import type { HistoryRepository } from '../history-repository';

/** Applies the cloud's state of a workout to the phone's copy, if `accountId` has one. */
export function applyCloudChange(
    repository: HistoryRepository,
    accountId: string,
    change: WorkoutChange,
): void {
    const workout = repository.findWorkout(change.id);
    if (workout?.userId !== accountId) return;
    if (change.state === 'deleted') return repository.deleteWorkout(workout, 'sent');

    const merged = mergeEdits(change.summary, workout);
    const hasUnsentEdit = merged !== change.summary;
    repository.updateWorkout(workout, {
        ...merged,
        cloudStatus: hasUnsentEdit ? workout.cloudStatus : 'sent',
    });
}

/** For each code, the earliest achievement wins. */
export function applyCloudAchievements(
    repository: HistoryRepository,
    accountId: string,
    achievements: Achievement[],
): void {
    const storedAchievements = repository.listAchievements();
    for (const achievement of achievements) {
        const stored = storedAchievements.find(({ code }) => code === achievement.code);
        if (!stored || Date.parse(achievement.earnedAt) < Date.parse(stored.earnedAt)) {
            repository.putAchievement({ ...achievement, userId: accountId });
        }
    }
}
