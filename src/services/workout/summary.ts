import type { Achievement, Track } from '@rubato/contract';
import { getDefaultTitle } from '@/locale/workout-text';
import type { LiveWorkoutStorage } from '@/storage/live-workout-storage';
import { createFinalTrack } from '@/workout/final-track';
import { addSyncStatus, type Workout } from '@/workout/workout';
import type { ServiceContext } from '../context';
import type { HistoryService } from '../history';
import { createOwnership } from '../sync/ownership';
import { findCountryCode } from './country';
import type { LiveWorkoutService } from './live-workout';

export interface FinishedWorkout {
    workout: Workout;
    track: Track;
    /** What saving would earn. */
    newAchievements: Achievement[];
}

/** Turns the finished live workout into a saved one, or discards it. */
export class SummaryService {
    constructor(
        private readonly context: ServiceContext,
        private readonly liveWorkout: LiveWorkoutService,
        private readonly liveStorage: LiveWorkoutStorage,
        private readonly history: HistoryService,
    ) {}

    /** Null unless a finished workout is waiting. */
    async loadFinishedWorkout(): Promise<FinishedWorkout | null> {
        const session = this.liveWorkout.getSession();
        const { snapshot } = this.context.stores.liveWorkout.getState();
        if (!session || snapshot?.status !== 'finished') return null;

        const { id, goal, utcOffsetMin, tracker } = session.getState();
        const track = createFinalTrack(
            goal.activity,
            this.liveStorage.readPoints(),
            session.tracker.clock,
            tracker.endMs!,
        );
        const start = { startedAt: new Date(tracker.startMs).toISOString(), utcOffsetMin };
        const endedAt = new Date(tracker.endMs!).toISOString();
        const workout = addSyncStatus({
            id,
            ...createOwnership(null),
            status: 'finished',
            ...goal,
            ...start,
            endedAt,
            titleUpdatedAt: endedAt,
            notesUpdatedAt: endedAt,
            movingTimeS: snapshot.movingTimeS,
            distanceM: snapshot.distanceM,
            calories: snapshot.calories,
            reachedTarget: snapshot.distanceM >= goal.targetDistanceM,
            title: getDefaultTitle(goal.activity, start),
            notes: '',
            countryCode: await this.findStartCountry(track),
        });
        return { workout, track, newAchievements: this.history.findNewAchievements(workout) };
    }

    /** False if it could not be stored, in which case it stays on Summary. */
    saveWorkout({ workout, track }: FinishedWorkout): boolean {
        const isSaved = this.history.addWorkout(workout, track);
        if (isSaved) this.liveWorkout.closeWorkout();
        return isSaved;
    }

    discardWorkout(): void {
        this.liveWorkout.closeWorkout();
    }

    /** Covers a kill between storing a workout and clearing its live copy. */
    closeIfAlreadySaved(): void {
        const id = this.liveWorkout.getSession()?.getState().id;
        if (id && this.history.findWorkout(id)) this.liveWorkout.closeWorkout();
    }

    private async findStartCountry({ points: [firstPoint] }: Track): Promise<string | null> {
        try {
            return firstPoint ? await findCountryCode(firstPoint) : null;
        } catch (error) {
            this.context.diagnostics.logFailure('country.lookup', error);
            return null;
        }
    }
}
