import { Accuracy, ActivityType } from 'expo-location';
import { nativeLocation, nativeTaskManager } from '../../test/device/native/location';
import { flushEvents } from '../../test/device/platform';
import { createLocationProvider } from './location';

const TASK_NAME = 'workout-tracking';
const LOCATION = {
    timestamp: 1_000.4,
    coords: { latitude: 52.5, longitude: 13.4, accuracy: 5, altitude: 34, speed: -1 },
};
const FIX = { t: 1_000, lat: 52.5, lng: 13.4, accuracyM: 5, altitudeM: 34, speedMps: -1 };

const listener = jest.fn();
const sendLocation = () => nativeTaskManager.runTask(TASK_NAME, { locations: [LOCATION] });

describe('tracking', () => {
    test('asks for a fix every second from a foreground service that never pauses', async () => {
        await createLocationProvider().startTracking();
        expect(nativeLocation.task.options).toMatchObject({
            accuracy: Accuracy.BestForNavigation,
            activityType: ActivityType.Fitness,
            timeInterval: 1000,
            distanceInterval: 0,
            pausesUpdatesAutomatically: false,
            foregroundService: { notificationTitle: 'Recording your route' },
        });
    });

    test('delivers the locations of the task as fixes', async () => {
        createLocationProvider().onFixes(listener);
        await sendLocation();
        expect(listener.mock.calls).toEqual([[[FIX]]]);
    });

    test('keeps fixes that arrive before a listener subscribes', async () => {
        const location = createLocationProvider();
        await sendLocation();
        await sendLocation();
        location.onFixes(listener);
        await flushEvents();
        expect(listener.mock.calls).toEqual([[[FIX, FIX]]]);
    });

    test('does not carry a late fix over to the next workout', async () => {
        const location = createLocationProvider();
        await location.stopTracking();
        await sendLocation();
        location.onFixes(listener);
        await location.startTracking();
        expect(listener).not.toHaveBeenCalled();
    });

    test('finishes a task run that carries only an error', async () => {
        createLocationProvider().onFixes(listener);
        await nativeTaskManager.runTask(TASK_NAME, null, { code: 0, message: 'Location unknown' });
        expect(nativeTaskManager.finishedCount).toBe(1);
        expect(listener).not.toHaveBeenCalled();
    });

    test('can be stopped when it is not running', async () => {
        await expect(createLocationProvider().stopTracking()).resolves.toBeUndefined();
    });

    test('stops a start that is still in flight', async () => {
        const location = createLocationProvider();
        await Promise.all([location.startTracking(), location.stopTracking()]);
        expect(nativeLocation.task).toBeNull();
    });

    test('stops a task that an earlier process left running', async () => {
        await createLocationProvider().startTracking();
        await createLocationProvider().stopTracking();
        expect(nativeLocation.task).toBeNull();
    });

    test('can start after a start that was refused', async () => {
        const location = createLocationProvider();
        nativeLocation.foregroundPermission = { status: 'denied' };
        await expect(location.startTracking()).rejects.toThrow('Not authorized');
        nativeLocation.foregroundPermission = { status: 'granted' };
        await location.startTracking();
        expect(nativeLocation.task.name).toBe(TASK_NAME);
    });
});

describe('the signal watch', () => {
    test('delivers fixes', () => {
        createLocationProvider().watchSignal(listener);
        nativeLocation.sendToWatchers(LOCATION);
        expect(listener.mock.calls).toEqual([[FIX]]);
    });

    test('ends when it is unsubscribed before it has started', async () => {
        const unsubscribe = createLocationProvider().watchSignal(listener);
        unsubscribe();
        await flushEvents();
        expect(nativeLocation.watchIds.size).toBe(0);
    });
});
