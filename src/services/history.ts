import {
    decodeTrack,
    EDITABLE_FIELDS,
    encodeTrack,
    findNewAchievements,
    getAchievementProgress,
    type Achievement,
    type Track,
} from '@rubato/contract';
import { Emitter } from '@/utils/emitter';
import { storedWorkoutSchema, type Workout } from '@/workout/workout';
import { tryWrite, type ServiceContext } from './context';
import type { HistoryRepository } from './history-repository';
import { createOwnership } from './sync/ownership';

const textSchema = storedWorkoutSchema.pick({ title: true, notes: true });

/** Saved workouts and achievements. A change returns false if it could not be stored. */
export class HistoryService {
    readonly outboxChanges = new Emitter();

    constructor(
        private readonly context: ServiceContext,
        private readonly repository: HistoryRepository,
    ) {}

    findWorkout(id: string): Workout | undefined {
        return this.repository.findWorkout(id);
    }

    readTrack(workout: Workout): Track {
        return decodeTrack(this.repository.readTrack(workout));
    }

    findNewAchievements(workout: Workout): Achievement[] {
        const { workouts, achievements } = this.context.stores.history.getState();
        const otherWorkouts = workouts.filter(({ id }) => id !== workout.id);
        const progress = getAchievementProgress([...otherWorkouts, workout]);
        const earnedCodes = achievements.map(({ code }) => code);
        return findNewAchievements(workout, progress, earnedCodes);
    }

    addWorkout(finished: Workout, track: Track): boolean {
        const { account, profile } = this.context.stores;
        const userId = account.getState().account?.id ?? null;
        const ownership = createOwnership(userId, profile.getState().healthLinked);
        const achievements = this.findNewAchievements(finished);
        return this.commitChange(() =>
            this.repository.insertWorkout(
                { ...finished, ...ownership, status: 'saved' },
                encodeTrack(track),
                achievements.map((achievement) => ({ ...achievement, userId })),
            ),
        );
    }

    editWorkout({ id }: Workout, text: Pick<Workout, 'title' | 'notes'>): boolean {
        // The caller's copy may be stale: a pull can change or delete the workout at any time.
        const workout = this.findWorkout(id);
        if (!workout) return false;
        const edit: Partial<Workout> = textSchema.parse(text);
        for (const field of EDITABLE_FIELDS.filter((name) => text[name] !== workout[name])) {
            // The later edit wins in the cloud, so this must advance even if the clock was set back.
            const updatedMs = Math.max(
                this.context.ports.clock.getTimeMs(),
                Date.parse(workout[`${field}UpdatedAt`]) + 1,
            );
            edit[`${field}UpdatedAt`] = new Date(updatedMs).toISOString();
        }
        const cloudStatus = workout.userId ? 'pending' : 'none';
        return this.commitChange(() =>
            this.repository.updateWorkout(workout, { ...edit, cloudStatus }),
        );
    }

    deleteWorkout({ id }: Workout): boolean {
        const workout = this.findWorkout(id);
        if (!workout) return true;
        return this.commitChange(() => this.repository.deleteWorkout(workout, 'pending'));
    }

    private commitChange(write: () => void): boolean {
        const isStored = tryWrite(this.context, write);
        this.repository.publishChanges();
        this.outboxChanges.emit();
        return isStored;
    }
}
