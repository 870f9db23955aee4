import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { t } from '@/locale';
import type { LocationProvider } from '@/ports/location';
import { Emitter } from '@/utils/emitter';
import type { Fix } from '@/workout/fix';
import { createSerialQueue } from './serial-queue';

const TASK_NAME = 'workout-tracking';

const POSITIONING_OPTIONS: Location.LocationOptions = {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    // Declining Android's dialog about network positioning would cancel satellite positioning too.
    mayShowUserSettingsDialog: false,
};

function convertToFix({ coords, timestamp }: Location.LocationObject): Fix {
    return {
        // iOS reports fractions of a millisecond.
        t: Math.round(timestamp),
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy ?? null,
        altitudeM: coords.altitude ?? null,
        speedMps: coords.speed ?? null,
    };
}

function startUpdates(): Promise<void> {
    return Location.startLocationUpdatesAsync(TASK_NAME, {
        ...POSITIONING_OPTIONS,
        activityType: Location.ActivityType.Fitness,
        // By default iOS pauses updates at a long stop, and does not resume them.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
            notificationTitle: t('device.trackingService.title'),
            notificationBody: t('device.trackingService.body'),
        },
    });
}

async function stopUpdates(): Promise<void> {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
}

const watchSignal: LocationProvider['watchSignal'] = (listener) => {
    let isWatching = true;
    const pendingWatch = Location.watchPositionAsync(POSITIONING_OPTIONS, (location) => {
        if (isWatching) listener(convertToFix(location));
    })
        // It rejects without permission or with location off, which the permissions port reports.
        .catch(() => null);
    return () => {
        isWatching = false;
        void pendingWatch.then((subscription) => subscription?.remove());
    };
};

/**
 * Call this while the entry file loads. The system can start the task with no screen mounted, and
 * expo-task-manager unregisters a task that is not defined by then.
 */
export function createLocationProvider(): LocationProvider {
    const batches = new Emitter<Fix[]>();
    const enqueue = createSerialQueue();
    const undeliveredFixes: Fix[] = [];
    let isStopped = false;

    function deliverFixes(): void {
        if (batches.listenerCount > 0 && undeliveredFixes.length > 0) {
            batches.emit(undeliveredFixes.splice(0));
        }
    }

    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
        // An error carries no locations. The workout notices the silence as a lost signal.
        if (isStopped || !data?.locations) return;
        undeliveredFixes.push(...data.locations.map(convertToFix));
        deliverFixes();
    });

    return {
        watchSignal,
        startTracking() {
            isStopped = false;
            return enqueue(startUpdates);
        },
        stopTracking() {
            isStopped = true;
            undeliveredFixes.length = 0;
            return enqueue(stopUpdates);
        },
        onFixes(listener) {
            // Deferred, so that the subscriber finishes its own setup first.
            queueMicrotask(deliverFixes);
            return batches.subscribe(listener);
        },
    };
}
