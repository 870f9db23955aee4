import type { ServiceContext } from '../context';
import { findLocationProblem, type PermissionService } from '../permissions';

const CHECK_INTERVAL_S = 5;

/** Keeps background positioning running for one workout, and finds out why when fixes stop. */
export class Positioning {
    /** The permission was withdrawn, or location was switched off. */
    isBlocked = false;
    private isOpen = true;
    private isStarted = false;
    private nextCheckS = CHECK_INTERVAL_S;

    constructor(
        private readonly context: ServiceContext,
        private readonly permissions: PermissionService,
    ) {}

    /** Android refuses in the background, so this is repeated when the app comes forward. */
    async ensureStarted(): Promise<void> {
        if (this.isStarted || !this.isOpen) return;
        this.isStarted = true;
        try {
            await this.context.ports.location.startTracking();
        } catch (error) {
            this.isStarted = false;
            this.context.diagnostics.logFailure('location.startTracking', error);
        }
    }

    /** Neither system announces a withdrawn permission: the fixes just stop. */
    reportSilence(silenceS: number): void {
        if (silenceS < CHECK_INTERVAL_S) {
            this.isBlocked = false;
            this.nextCheckS = CHECK_INTERVAL_S;
        } else if (silenceS >= this.nextCheckS) {
            this.nextCheckS = silenceS + CHECK_INTERVAL_S;
            void this.checkPermissions();
        }
    }

    close(): void {
        const { ports, diagnostics } = this.context;
        this.isOpen = false;
        diagnostics.runIsolated('location.stopTracking', () => ports.location.stopTracking());
    }

    private async checkPermissions(): Promise<void> {
        await this.permissions.refreshState();
        const { state } = this.context.stores.permissions.getState();
        this.isBlocked = state !== null && findLocationProblem(state) !== null;
        if (this.isBlocked) this.isStarted = false;
        else await this.ensureStarted();
    }
}
