import { File } from 'expo-file-system';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { isTaskDefined } from 'expo-task-manager';
import { nativeSystem } from '../../test/device/native/system';
import { flushEvents, setPlatform } from '../../test/device/platform';
import { createDevicePorts } from '.';

jest.mock('react-native-nitro-modules', () => ({}));

beforeEach(() => setPlatform('ios'));
afterEach(flushEvents);

// Firebase and Mapbox have no native module here, so importing either would throw.
test.each(['android', 'ios'])('starts on %s with no optional service linked', (os) => {
    setPlatform(os);
    expect(createDevicePorts()).toMatchObject({
        crashReporter: null,
        gameNetwork: null,
        routeMap: null,
        deviceInfo: { platform: os },
    });
});

test('defines the location task synchronously', () => {
    createDevicePorts();
    expect(isTaskDefined('workout-tracking')).toBe(true);
});

test('stores a secret so that it can be read while the phone is locked', async () => {
    await createDevicePorts().secrets.setSecret('sessionToken', 'secret');
    expect(nativeSystem.ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith(
        'secret',
        'sessionToken',
        {
            keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        },
    );
});

test('shares a file whose name holds path characters', async () => {
    const sharedFile = {
        name: '5/10 km #2.gpx',
        mimeType: 'application/gpx+xml',
        content: '<gpx/>',
    };
    await createDevicePorts().fileSharer.shareFile(sharedFile);
    const [uri] = nativeSystem.ExpoSharing.shareAsync.mock.lastCall;
    expect(new File(uri).name).toBe('5-10 km -2.gpx');
    expect(new File(uri).textSync()).toBe('<gpx/>');
});

test.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{}, true],
])('reports the network state %j as isOnline %s', async (state, expected) => {
    nativeSystem.ExpoNetwork.getNetworkStateAsync.mockResolvedValue(state);
    expect(await createDevicePorts().network.isOnline()).toBe(expected);
});

test.each([
    [{ type: 'success', url: 'rubato://health-link?code=1' }, 'rubato://health-link?code=1'],
    [{ type: 'cancel' }, null],
])('resolves the auth result %j as %s', async (result, expected) => {
    nativeSystem.ExpoWebBrowser.openAuthSessionAsync.mockResolvedValue(result);
    const { authBrowser } = createDevicePorts();
    expect(await authBrowser.openAuthSession('https://health.example.com')).toBe(expected);
});

test('releases the wake lock under the tag that acquired it', () => {
    const { wakeLock } = createDevicePorts();
    wakeLock.setKeepAwake(true);
    wakeLock.setKeepAwake(false);
    const { activate, deactivate } = nativeSystem.ExpoKeepAwake;
    expect(deactivate).toHaveBeenCalledWith(activate.mock.lastCall[0]);
});

test('reports the UTC offset in minutes east', () => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-330);
    expect(createDevicePorts().clock.getUtcOffsetMin()).toBe(330);
});
