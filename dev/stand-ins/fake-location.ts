import type { LocationProvider } from '@/ports/location';
import { Emitter } from '@/utils/emitter';
import type { Fix } from '@/workout/fix';
import type { FakePermissions } from './fake-permissions';

export class FakeLocation implements LocationProvider {
    isTracking = false;
    readonly signal = new Emitter<Fix>();
    readonly batches = new Emitter<Fix[]>();
    readonly watchSignal = this.signal.subscribe;
    readonly onFixes = this.batches.subscribe;

    constructor(private readonly permissions: FakePermissions) {}

    /** Whether the receiver is drawing power. */
    get isReceiverOn(): boolean {
        return this.isTracking || this.signal.listenerCount > 0;
    }

    async startTracking(): Promise<void> {
        if (!this.isAllowed()) throw new Error('Location permission is not granted');
        this.isTracking = true;
    }

    async stopTracking(): Promise<void> {
        this.isTracking = false;
    }

    deliverFixes(fixes: Fix[]): void {
        if (!this.isAllowed() || fixes.length === 0) return;
        this.signal.emit(fixes.at(-1)!);
        if (this.isTracking) this.batches.emit(fixes);
    }

    private isAllowed(): boolean {
        const { location, isLocationServiceOn, isLocationPrecise } = this.permissions.state;
        return location === 'granted' && isLocationServiceOn && isLocationPrecise;
    }
}
