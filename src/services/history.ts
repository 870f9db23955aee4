import {
    decodeTrack,
    encodeTrack,
    findNewAchievements,
    getAchievementProgress,
    type Achievement,
    type Track,
} from '@rubato/contract';
import { HistoryStorage } from '@/storage/history-storage';
import { workoutSchema, type Workout } from '@/workout/workout';
import { tryWrite, type ServiceContext } from './context';

function sortNewestFirst(workouts: Workout[]): Workout[] {
    return workouts.sort((a, b) => (a.startedAt < b.startedAt ? 1 : -1));
}

/** Saved workouts and achievements. A change returns false if it could not be stored. */
export class HistoryService {
    private readonly storage: HistoryStorage;

    constructor(private readonly context: ServiceContext) {
        this.storage = new HistoryStorage(context.ports.storage);
        context.stores.history.setState({
            workouts: sortNewestFirst(this.storage.readWorkouts()),
            achievements: this.storage.readAchievements(),
        });
    }

    findWorkout(id: string): Workout | undefined {
        return this.context.stores.history.getState().workouts.find((workout) => workout.id === id);
    }

    readTrack(workout: Workout): Track {
        return decodeTrack(this.storage.readTrack(workout));
    }

    findNewAchievements(workout: Workout): Achievement[] {
        const earnedCodes = this.context.stores.history
            .getState()
            .achievements.map(({ code }) => code);
        const progress = getAchievementProgress([...this.getWorkoutsWithout(workout), workout]);
        return findNewAchievements(workout, progress, earnedCodes);
    }

    addWorkout(finished: Workout, track: Track): boolean {
        const workout: Workout = { ...finished, status: 'saved' };
        const newAchievements = this.findNewAchievements(workout);
        return tryWrite(this.context, () => {
            this.storage.writeTrack(workout, encodeTrack(track));
            newAchievements.forEach((achievement) => this.storage.writeAchievement(achievement));
            // Written last: until it exists, a killed app reopens on Summary and can save again.
            this.putWorkout(workout);
            this.context.stores.history.setState({ achievements: this.storage.readAchievements() });
        });
    }

    editWorkout(workout: Workout, text: Pick<Workout, 'title' | 'notes'>): boolean {
        // The later edit wins in the cloud, so this must advance even if the clock was set back.
        const updatedMs = Math.max(
            this.context.ports.clock.getTimeMs(),
            Date.parse(workout.updatedAt) + 1,
        );
        const edited = workoutSchema.parse({
            ...workout,
            ...text,
            updatedAt: new Date(updatedMs).toISOString(),
        });
        return tryWrite(this.context, () => this.putWorkout(edited));
    }

    deleteWorkout(workout: Workout): boolean {
        return tryWrite(this.context, () => {
            this.storage.removeWorkout(workout);
            this.context.stores.history.setState({ workouts: this.getWorkoutsWithout(workout) });
        });
    }

    private putWorkout(workout: Workout): void {
        this.storage.writeWorkout(workout);
        const workouts = sortNewestFirst([workout, ...this.getWorkoutsWithout(workout)]);
        this.context.stores.history.setState({ workouts });
    }

    private getWorkoutsWithout({ id }: Workout): Workout[] {
        return this.context.stores.history
            .getState()
            .workouts.filter((workout) => workout.id !== id);
    }
}
