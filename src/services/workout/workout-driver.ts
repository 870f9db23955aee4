import type { LiveWorkoutStorage } from '@/storage/live-workout-storage';
import type { Unsubscribe } from '@/utils/emitter';
import type { Fix } from '@/workout/fix';
import type { Session } from '@/workout/session';
import type { ServiceContext } from '../context';
import type { PermissionService } from '../permissions';
import { Positioning } from './positioning';
import { WorkoutOutputs, type AudioServices } from './workout-outputs';

/** Ticks come about a second apart, so this keeps writes at most 5 s apart. */
const WRITE_INTERVAL_MS = 4000;

export interface DriverDependencies extends AudioServices {
    permissions: PermissionService;
    storage: LiveWorkoutStorage;
}

/**
 * Connects one session to the phone, from Start until its result has been spoken. Timers stop on
 * a locked Android phone, so everything that can wake the app calls the same `tick`.
 */
export class WorkoutDriver {
    private nextWriteMs = -Infinity;
    private writtenRate = 1;
    private subscriptions: Unsubscribe[];
    private readonly outputs: WorkoutOutputs;
    private readonly positioning: Positioning;

    constructor(
        private readonly context: ServiceContext,
        private readonly dependencies: DriverDependencies,
        private readonly session: Session,
    ) {
        const { location, audioSession, player, clock, lifecycle, lockScreen } = context.ports;
        this.outputs = new WorkoutOutputs(context, dependencies);
        this.positioning = new Positioning(context, dependencies.permissions);
        this.subscriptions = [
            audioSession.onHeartbeat(() => this.tick()),
            player.onEvent(() => this.tick()),
            clock.startInterval(() => this.tick(), 1000),
            lockScreen.onCommand((command) => this.runCommand(command)),
            lifecycle.onForegroundChange((isForeground) => {
                if (isForeground) void this.positioning.ensureStarted();
                this.tick();
            }),
        ];
        void this.positioning.ensureStarted();
        this.subscriptions.push(location.onFixes((fixes) => this.addFixes(fixes)));
    }

    addFixes(fixes: Fix[]): void {
        this.advanceTimeline();
        const points = this.session.addFixes(fixes, this.context.stores.profile.getState());
        this.dependencies.storage.appendPoints(points);
        this.tick();
    }

    /** `agoMs` dates the command back. */
    runCommand(command: 'pause' | 'resume' | 'finish', agoMs = 0): void {
        this.session.tracker[command](this.advanceTimeline() - agoMs);
        this.tick();
    }

    tick(): void {
        if (this.subscriptions.length === 0) return;
        const { stores, diagnostics } = this.context;
        const nowMs = this.advanceTimeline();
        this.positioning.reportSilence(this.session.getSilenceS());
        const { snapshot, cues } = this.session.tick(
            stores.profile.getState(),
            this.positioning.isBlocked,
        );

        // Writing before speaking means that a kill can never make a cue repeat.
        if (nowMs >= this.nextWriteMs || cues.length > 0 || snapshot.rate !== this.writtenRate) {
            this.nextWriteMs = nowMs + WRITE_INTERVAL_MS;
            this.writtenRate = snapshot.rate;
            this.writeSession();
        }
        cues.forEach((cue) => diagnostics.logEvent(`workout.${cue}`));
        this.outputs.update(snapshot, cues, nowMs);
        stores.liveWorkout.setState({ snapshot });
        if (snapshot.status === 'finished' && !this.dependencies.voice.isSpeaking) this.close();
    }

    close(): void {
        if (this.subscriptions.length === 0) return;
        this.subscriptions.forEach((unsubscribe) => unsubscribe());
        this.subscriptions = [];
        this.outputs.close();
        this.positioning.close();
    }

    private advanceTimeline(): number {
        const { clock } = this.context.ports;
        this.session.timeline.advanceTo(clock.getTimeMs(), clock.getUptimeMs());
        return this.session.timeline.nowMs;
    }

    private writeSession(): void {
        const { stores, diagnostics } = this.context;
        try {
            this.dependencies.storage.flush(
                this.session.getState(),
                this.session.tracker.clock.pauses,
            );
            stores.liveWorkout.setState({ hasWriteFailed: false });
        } catch (error) {
            diagnostics.logFailure('workout.write', error);
            stores.liveWorkout.setState({ hasWriteFailed: true });
        }
    }
}
