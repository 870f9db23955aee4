import type { AppLifecycle, DeviceInfo, NetworkMonitor } from '@/ports/system';
import { Emitter } from '@/utils/emitter';

export const FAKE_DEVICE_INFO: DeviceInfo = {
    platform: 'android',
    osVersion: 'simulated',
    appVersion: 'development',
    measurementSystem: 'metric',
};

export class FakeLifecycle implements AppLifecycle {
    readonly changes = new Emitter<boolean>();
    readonly onForegroundChange = this.changes.subscribe;
    private isInForeground = true;

    isForeground(): boolean {
        return this.isInForeground;
    }

    setForeground(isForeground: boolean): void {
        this.isInForeground = isForeground;
        this.changes.emit(isForeground);
    }
}

export class FakeNetwork implements NetworkMonitor {
    readonly changes = new Emitter<boolean>();
    readonly onConnectivityChange = this.changes.subscribe;
    isConnected = true;

    async isOnline(): Promise<boolean> {
        return this.isConnected;
    }

    setConnected(isConnected: boolean): void {
        this.isConnected = isConnected;
        this.changes.emit(isConnected);
    }
}
