export type PermissionKind = 'location' | 'backgroundLocation' | 'notifications' | 'musicLibrary';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionState extends Record<PermissionKind, PermissionStatus> {
    isLocationServiceOn: boolean;
    isLocationPrecise: boolean;
}

export interface PermissionProvider {
    getState(): Promise<PermissionState>;
    /** Shows the system prompt, and resolves once it is answered. */
    requestPermission(kind: PermissionKind): Promise<void>;
    openAppSettings(): Promise<void>;
    /** Opens the system's location switch, or the nearest page that the platform allows. */
    openLocationSettings(): Promise<void>;
}
