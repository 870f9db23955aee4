import type { Subscribe } from '@/utils/emitter';

export interface AppLifecycle {
    isForeground(): boolean;
    onForegroundChange: Subscribe<boolean>;
}

export interface DeviceInfo {
    platform: 'ios' | 'android';
    osVersion: string;
    appVersion: string;
    /** From the phone's region: `us` uses miles and pounds, `uk` miles and kilograms. */
    measurementSystem: 'metric' | 'us' | 'uk';
}

export interface IdGenerator {
    createUuid(): string;
}

export interface Haptics {
    playFeedback(kind: 'selection' | 'impact' | 'success'): void;
}

export interface ScreenWakeLock {
    setKeepAwake(shouldKeepAwake: boolean): void;
}

export interface NetworkMonitor {
    isOnline(): Promise<boolean>;
    onConnectivityChange: Subscribe<boolean>;
}

export interface SharedFile {
    name: string;
    mimeType: string;
    content: string;
}

export interface FileSharer {
    /** Opens the system's share sheet. */
    shareFile(file: SharedFile): Promise<void>;
}

export interface AuthBrowser {
    /** The link back into this app, on which a sign-in page ends. */
    getRedirectUrl(): string;
    /** Resolves with the redirect URL and its query, or with null if the user cancels. */
    openAuthSession(url: string): Promise<string | null>;
}

export interface CrashReporter {
    /** For a render error that an error boundary caught. The SDK sees uncaught errors itself. */
    recordError(error: Error): void;
}
