import {
    achievementSchema,
    pauseSchema,
    trackChunkSchema,
    type EncodedTrack,
} from '@rubato/contract';
import { z } from 'zod';
import type { KeyValueStore, StorageProvider } from '@/ports/storage';
import {
    storedWorkoutSchema,
    workoutSchema,
    type StoredWorkout,
    type Workout,
} from '@/workout/workout';
import { readRecord, readRecords, removeRecords, writeRecord } from './record';

const WORKOUT_PREFIX = 'workout.';
const ACHIEVEMENT_PREFIX = 'achievement.';

const pausesSchema = z.array(pauseSchema);

const ownedAchievementSchema = achievementSchema.extend({
    /** Kept here because the workout that earned it may be deleted. */
    userId: z.uuid().nullable().default(null),
});
export type OwnedAchievement = z.infer<typeof ownedAchievementSchema>;

/** Saved workouts. Tracks are kept apart, in one store a month, and opened only when needed. */
export class HistoryStorage {
    private readonly store: KeyValueStore;

    constructor(private readonly storage: StorageProvider) {
        this.store = storage.openStore('history');
    }

    readWorkouts(): Workout[] {
        return readRecords(this.store, WORKOUT_PREFIX, workoutSchema);
    }

    writeWorkout(workout: StoredWorkout): void {
        writeRecord(this.store, WORKOUT_PREFIX + workout.id, storedWorkoutSchema.parse(workout));
    }

    /** The track goes first, so that a kill cannot leave positions that no list shows. */
    removeWorkout(workout: Workout): void {
        removeRecords(this.openTrackStore(workout), `${workout.id}.`);
        this.store.removeKey(WORKOUT_PREFIX + workout.id);
    }

    readTrack(workout: Workout): EncodedTrack {
        const store = this.openTrackStore(workout);
        return {
            chunks: readRecords(store, `${workout.id}.chunk.`, trackChunkSchema),
            pauses: readRecord(store, `${workout.id}.pauses`, pausesSchema) ?? [],
        };
    }

    writeTrack(workout: StoredWorkout, { chunks, pauses }: EncodedTrack): void {
        const store = this.openTrackStore(workout);
        chunks.forEach((chunk, index) => {
            writeRecord(store, `${workout.id}.chunk.${String(index).padStart(5, '0')}`, chunk);
        });
        writeRecord(store, `${workout.id}.pauses`, pauses);
    }

    readAchievements(): OwnedAchievement[] {
        return readRecords(this.store, ACHIEVEMENT_PREFIX, ownedAchievementSchema);
    }

    writeAchievement(achievement: OwnedAchievement): void {
        writeRecord(this.store, ACHIEVEMENT_PREFIX + achievement.code, achievement);
    }

    private openTrackStore({ startedAt }: StoredWorkout): KeyValueStore {
        return this.storage.openStore(`tracks-${startedAt.slice(0, 'YYYY-MM'.length)}`);
    }
}
