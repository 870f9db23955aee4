import {
    findNewAchievements,
    getAchievementProgress,
    mergeEdits,
    WORKOUT_PAGE_SIZE,
    type Achievement,
    type AchievementCode,
    type CloudWorkout,
    type WorkoutChange,
    type WorkoutPage,
    type WorkoutUpload,
} from '@rubato/contract';
import { BackendError } from '@/ports/backend';

interface Entry {
    id: string;
    revision: number;
    /** Null once deleted. */
    workout: CloudWorkout | null;
}

function convertToChange({ id, workout }: Entry): WorkoutChange {
    return workout ? { state: 'stored', id, summary: workout.summary } : { state: 'deleted', id };
}

/** One account's workouts and achievements. */
export class MemoryCloud {
    private readonly entries = new Map<string, Entry>();
    private readonly achievements = new Map<AchievementCode, Achievement>();
    private revision = 0;

    listWorkouts(): CloudWorkout[] {
        return [...this.entries.values()].flatMap(({ workout }) => workout ?? []);
    }

    uploadWorkout({
        formatVersion,
        summary,
        track,
        achievements = [],
    }: WorkoutUpload): WorkoutChange {
        const { id } = summary;
        const stored = this.entries.get(id)?.workout;
        if (stored === undefined && !track) throw new BackendError('trackRequired');
        this.keepEarliestAchievements(achievements);

        if (stored === undefined && track) {
            this.putEntry(id, { formatVersion, summary, track });
            const progress = getAchievementProgress(
                this.listWorkouts().map((workout) => workout.summary),
            );
            this.keepEarliestAchievements(
                findNewAchievements(summary, progress, [...this.achievements.keys()]),
            );
        } else if (stored) {
            const merged = mergeEdits(stored.summary, summary);
            if (merged !== stored.summary) this.putEntry(id, { ...stored, summary: merged });
        }
        return convertToChange(this.entries.get(id)!);
    }

    deleteWorkout(id: string): void {
        if (this.entries.get(id)?.workout !== null) this.putEntry(id, null);
    }

    getWorkout(id: string): CloudWorkout {
        const workout = this.entries.get(id)?.workout;
        if (!workout) throw new BackendError('notFound');
        return workout;
    }

    getPage(cursor = '0'): WorkoutPage {
        const laterEntries = [...this.entries.values()]
            .filter(({ revision }) => revision > Number(cursor))
            .sort((a, b) => a.revision - b.revision);
        const pageEntries = laterEntries.slice(0, WORKOUT_PAGE_SIZE);
        return {
            changes: pageEntries.map(convertToChange),
            achievements: [...this.achievements.values()],
            cursor: String(pageEntries.at(-1)?.revision ?? cursor),
            hasMore: laterEntries.length > pageEntries.length,
        };
    }

    private putEntry(id: string, workout: CloudWorkout | null): void {
        this.revision += 1;
        this.entries.set(id, { id, workout, revision: this.revision });
    }

    private keepEarliestAchievements(achievements: Achievement[]): void {
        for (const achievement of achievements) {
            const earnedAt = this.achievements.get(achievement.code)?.earnedAt;
            if (!earnedAt || achievement.earnedAt < earnedAt)
                this.achievements.set(achievement.code, achievement);
        }
    }
}
