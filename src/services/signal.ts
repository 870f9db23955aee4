import type { Unsubscribe } from '@/utils/emitter';
import type { Fix } from '@/workout/fix';
import { isUsableFix } from '@/workout/track/fix-gate';
import { SIGNAL_TIMEOUT_S } from '@/workout/track/sample';
import type { ServiceContext } from './context';
import { findLocationProblem, type PermissionService } from './permissions';

const MAX_FRESH_AGE_MS = 5000;

/** The signal meter on Setup. Positioning runs only while that screen is really on view. */
export class SignalService {
    private isSetupVisible = false;
    private stopWatch: Unsubscribe | null = null;
    private stopPolling: Unsubscribe | null = null;
    private latest: { fix: Fix; uptimeMs: number } | null = null;
    private previousFixMs = -Infinity;
    private isKeptAwake = false;

    constructor(
        private readonly context: ServiceContext,
        private readonly permissions: PermissionService,
    ) {
        context.ports.lifecycle.onForegroundChange(() => this.updateWatch());
        context.stores.permissions.subscribe(() => this.updateWatch());
    }

    setSetupVisible(isVisible: boolean): void {
        this.isSetupVisible = isVisible;
        this.updateWatch();
    }

    /** The fix that enabled Start, if it is recent enough to be the workout's first point. */
    getFreshFix(): Fix | null {
        return this.getLatestAgeMs() <= MAX_FRESH_AGE_MS ? this.latest!.fix : null;
    }

    private updateWatch(): void {
        const { ports, stores } = this.context;
        const { state } = stores.permissions.getState();
        const canLocate = state !== null && findLocationProblem(state) === null;
        const isOnView = this.isSetupVisible && ports.lifecycle.isForeground();

        this.stopPolling?.();
        this.stopPolling = isOnView
            ? ports.clock.startInterval(() => this.pollSignal(), 1000)
            : null;
        if (isOnView && canLocate) {
            this.stopWatch ??= ports.location.watchSignal((fix) => this.handleFix(fix));
        } else {
            this.stopWatch?.();
            this.stopWatch = null;
            this.latest = null;
        }
        this.publishSignal();
    }

    private pollSignal(): void {
        // Android's quick settings can switch location without the app leaving the foreground.
        if (!this.getFreshFix()) void this.permissions.refreshState();
        this.publishSignal();
    }

    private handleFix(fix: Fix): void {
        const { clock } = this.context.ports;
        const isRecent = Math.abs(clock.getTimeMs() - fix.t) <= MAX_FRESH_AGE_MS;
        // A steady stream is live even if the phone's clock disagrees with the satellites.
        const sincePreviousMs = fix.t - this.previousFixMs;
        const isStreaming = sincePreviousMs > 0 && sincePreviousMs < SIGNAL_TIMEOUT_S * 1000;
        this.previousFixMs = fix.t;
        if ((!isRecent && !isStreaming) || (fix.accuracyM ?? 0) <= 0) return;
        this.latest = { fix, uptimeMs: clock.getUptimeMs() };
        this.publishSignal();
    }

    private getLatestAgeMs(): number {
        return this.context.ports.clock.getUptimeMs() - (this.latest?.uptimeMs ?? -Infinity);
    }

    private publishSignal(): void {
        const fix = this.getLatestAgeMs() < SIGNAL_TIMEOUT_S * 1000 ? this.latest!.fix : null;
        this.context.stores.signal.setState({ accuracyM: fix?.accuracyM ?? null });

        const isWaiting = this.stopWatch !== null && !(fix && isUsableFix(fix));
        if (isWaiting !== this.isKeptAwake) this.context.ports.wakeLock.setKeepAwake(isWaiting);
        this.isKeptAwake = isWaiting;
    }
}
