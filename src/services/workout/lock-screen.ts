import { createLockScreenContent } from '@/locale/lock-screen-content';
import type { Snapshot } from '@/workout/session';
import type { ServiceContext } from '../context';

const UPDATE_INTERVAL_MS = 5000;

/** Updates the lock screen every 5 s, and at once when the workout's state changes. */
export class LockScreenUpdater {
    private nextUpdateMs = -Infinity;
    private shownState = '';

    constructor(private readonly context: ServiceContext) {}

    update(snapshot: Snapshot, nowMs: number): void {
        const state = `${snapshot.status} ${snapshot.signal}`;
        const latenessMs = nowMs - this.nextUpdateMs;
        if (state === this.shownState && latenessMs < 0) return;

        // Ticks come about a second apart; keeping to a grid stops their lateness from adding up.
        const isOnGrid = latenessMs >= 0 && latenessMs < UPDATE_INTERVAL_MS;
        this.nextUpdateMs = (isOnGrid ? this.nextUpdateMs : nowMs) + UPDATE_INTERVAL_MS;
        this.shownState = state;

        const { ports, stores, diagnostics } = this.context;
        diagnostics.runIsolated('lockScreen.show', () =>
            ports.lockScreen.show(
                createLockScreenContent(snapshot, stores.profile.getState().units),
            ),
        );
    }
}
