import { flushEvents } from '../platform';
import { FakeNativeModule } from './registry';

/** Follows expo-location's LocationModule.kt. */
class FakeLocationModule extends FakeNativeModule {
    requestForegroundPermissionsAsync = jest.fn();
    requestBackgroundPermissionsAsync = jest.fn();

    reset() {
        Object.assign(this, {
            task: null,
            watchIds: new Set(),
            isServiceOn: true,
            foregroundPermission: { status: 'granted', android: { accuracy: 'fine' } },
            backgroundPermission: { status: 'undetermined' },
        });
    }

    assertPermission() {
        if (this.foregroundPermission.status !== 'granted') throw new Error('Not authorized');
    }

    async startLocationUpdatesAsync(name, options) {
        this.assertPermission();
        await flushEvents();
        this.task = { name, options };
    }

    async stopLocationUpdatesAsync() {
        if (!this.task) throw new Error('Task not found');
        this.task = null;
    }

    async hasStartedLocationUpdatesAsync(name) {
        return this.task?.name === name;
    }

    async watchPositionImplAsync(watchId) {
        this.assertPermission();
        this.watchIds.add(watchId);
    }

    async removeWatchAsync(watchId) {
        this.watchIds.delete(watchId);
    }

    async getForegroundPermissionsAsync() {
        return this.foregroundPermission;
    }

    async getBackgroundPermissionsAsync() {
        return this.backgroundPermission;
    }

    async hasServicesEnabledAsync() {
        return this.isServiceOn;
    }

    sendToWatchers(location) {
        this.watchIds.forEach((watchId) =>
            this.emit('Expo.locationChanged', { watchId, location }),
        );
    }
}

class FakeTaskManagerModule extends FakeNativeModule {
    EVENT_NAME = 'TaskManager.executeTask';

    reset() {
        this.finishedCount = 0;
    }

    async notifyTaskFinishedAsync() {
        this.finishedCount += 1;
    }

    async runTask(taskName, data, error = null) {
        this.emit(this.EVENT_NAME, { data, error, executionInfo: { eventId: '1', taskName } });
        await flushEvents();
    }
}

export const nativeLocation = new FakeLocationModule();
export const nativeTaskManager = new FakeTaskManagerModule();
