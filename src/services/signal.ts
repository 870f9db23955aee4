import type { Unsubscribe } from '@/utils/emitter';
import type { Fix } from '@/workout/fix';
import { isUsableFix } from '@/workout/track/fix-gate';
import { SIGNAL_TIMEOUT_S } from '@/workout/track/sample';
import type { ServiceContext } from './context';
import { findLocationProblem } from './permissions';

const MAX_FRESH_AGE_MS = 5000;

/** The signal meter on Setup. Positioning runs only while that screen is really on view. */
export class SignalService {
    private isSetupVisible = false;
    private subscriptions: Unsubscribe[] = [];
    private latest: { fix: Fix; uptimeMs: number } | null = null;
    private previousFixMs = -Infinity;
    private isKeptAwake = false;

    constructor(private readonly context: ServiceContext) {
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
        const shouldWatch = this.isSetupVisible && ports.lifecycle.isForeground() && canLocate;
        if (shouldWatch === this.subscriptions.length > 0) return;

        this.subscriptions.forEach((unsubscribe) => unsubscribe());
        this.latest = null;
        this.subscriptions = shouldWatch
            ? [
                  ports.location.watchSignal((fix) => this.handleFix(fix)),
                  ports.clock.startInterval(() => this.publishSignal(), 1000),
              ]
            : [];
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

        const isWaiting = this.subscriptions.length > 0 && !(fix && isUsableFix(fix));
        if (isWaiting !== this.isKeptAwake) this.context.ports.wakeLock.setKeepAwake(isWaiting);
        this.isKeptAwake = isWaiting;
    }
}
