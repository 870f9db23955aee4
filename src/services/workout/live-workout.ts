import type { Goal } from '@rubato/contract';
import type { Fix } from '@/workout/fix';
import { Session } from '@/workout/session';
import { addInterruption, createSessionState } from '@/workout/session-state';
import { tryWrite, type ServiceContext } from '../context';
import { WorkoutDriver, type DriverDependencies } from './workout-driver';
import { clearSystemDisplays } from './workout-outputs';

/** The life cycle of the one workout that can be under way or waiting on Summary. */
export class LiveWorkoutService {
    private session: Session | null = null;
    private driver: WorkoutDriver | null = null;

    constructor(
        private readonly context: ServiceContext,
        private readonly dependencies: DriverDependencies,
    ) {}

    getSession(): Session | null {
        return this.session;
    }

    /** `firstFix` is the fresh fix that enabled Start, if there is one. */
    startWorkout(goal: Goal, firstFix: Fix | null): void {
        if (this.session) return;
        const { ports, stores } = this.context;
        const nowMs = ports.clock.getTimeMs();
        const utcOffsetMin = ports.clock.getUtcOffsetMin();
        tryWrite(this.context, () => this.dependencies.storage.clear());
        this.session = new Session(
            createSessionState({ id: ports.ids.createUuid(), goal, utcOffsetMin, nowMs }),
            [],
        );
        this.driver = new WorkoutDriver(this.context, this.dependencies, this.session);
        this.driver.addFixes(firstFix ? [{ ...firstFix, t: nowMs }] : []);
        this.dependencies.voice.announceCue('started', stores.liveWorkout.getState().snapshot!);
    }

    /** Reopens the workout that the app was killed in, if there was one. */
    restoreWorkout(): void {
        const { ports, stores, diagnostics } = this.context;
        const stored = this.dependencies.storage.readWorkout();
        if (stored) {
            const pauses = addInterruption(stored.state, stored.pauses, ports.clock.getTimeMs());
            this.session = new Session(stored.state, pauses);
        }
        if (this.session && this.session.tracker.getStatus() !== 'finished') {
            diagnostics.logEvent('workout.restored');
            // The system can relaunch the app unattended. The session lifts this if it finds headphones.
            this.dependencies.music.setPauseReason('headphones', true);
            this.driver = new WorkoutDriver(this.context, this.dependencies, this.session);
            this.driver.tick();
            return;
        }
        stores.liveWorkout.setState({
            snapshot: this.session?.tick(stores.profile.getState(), false).snapshot ?? null,
        });
        clearSystemDisplays(this.context);
        diagnostics.runIsolated('location.stopTracking', () => ports.location.stopTracking());
    }

    pauseWorkout(): void {
        this.driver?.runCommand('pause');
    }

    resumeWorkout(): void {
        this.driver?.runCommand('resume');
    }

    /** `agoMs` dates the finish back, though never to before the last movement. */
    finishWorkout(agoMs = 0): void {
        this.driver?.runCommand('finish', agoMs);
    }

    /** Forgets the workout, once it has been saved or discarded. */
    closeWorkout(): void {
        this.driver?.close();
        this.driver = null;
        this.session = null;
        tryWrite(this.context, () => this.dependencies.storage.clear());
        this.context.stores.liveWorkout.setState({ snapshot: null, hasWriteFailed: false });
    }
}
