import type { PermissionKind, PermissionState } from '@/ports/permissions';
import type { ServiceContext } from './context';

export type LocationProblem = 'notGranted' | 'serviceOff' | 'approximate';

/** What keeps the phone from giving usable fixes, if anything does. */
export function findLocationProblem(state: PermissionState): LocationProblem | null {
    if (!state.isLocationServiceOn) return 'serviceOff';
    if (state.location !== 'granted') return 'notGranted';
    return state.isLocationPrecise ? null : 'approximate';
}

export class PermissionService {
    constructor(private readonly context: ServiceContext) {
        // The user may be coming back from the system's settings.
        context.ports.lifecycle.onForegroundChange((isForeground) => {
            if (isForeground) void this.refreshState();
        });
    }

    refreshState(): Promise<void> {
        return this.runAndRefresh('permissions.getState', async () => {});
    }

    requestPermission(kind: PermissionKind): Promise<void> {
        return this.runAndRefresh('permissions.request', () =>
            this.context.ports.permissions.requestPermission(kind),
        );
    }

    openAppSettings(): Promise<void> {
        return this.runAndRefresh('permissions.openAppSettings', () =>
            this.context.ports.permissions.openAppSettings(),
        );
    }

    openLocationSettings(): Promise<void> {
        return this.runAndRefresh('permissions.openLocationSettings', () =>
            this.context.ports.permissions.openLocationSettings(),
        );
    }

    private async runAndRefresh(operation: string, action: () => Promise<void>): Promise<void> {
        const { ports, stores, diagnostics } = this.context;
        try {
            await action();
            stores.permissions.setState({ state: await ports.permissions.getState() });
        } catch (error) {
            diagnostics.logFailure(operation, error);
        }
    }
}
