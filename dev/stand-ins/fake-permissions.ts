import type {
    PermissionKind,
    PermissionProvider,
    PermissionState,
    PermissionStatus,
} from '@/ports/permissions';

export function createPermissionState(status: PermissionStatus): PermissionState {
    return {
        location: status,
        backgroundLocation: status,
        notifications: status,
        musicLibrary: status,
        isLocationServiceOn: true,
        isLocationPrecise: true,
    };
}

export class FakePermissions implements PermissionProvider {
    /** What the simulated user answers to a prompt. */
    promptAnswer: PermissionStatus = 'granted';
    settingsOpenCount = 0;

    constructor(readonly state = createPermissionState('granted')) {}

    async getState(): Promise<PermissionState> {
        return { ...this.state };
    }

    /** As on a phone, a permission that was answered once is not asked again. */
    async requestPermission(kind: PermissionKind): Promise<void> {
        if (this.state[kind] === 'undetermined') this.state[kind] = this.promptAnswer;
    }

    async openAppSettings(): Promise<void> {
        this.settingsOpenCount += 1;
    }

    async openLocationSettings(): Promise<void> {
        this.state.isLocationServiceOn = true;
    }
}
