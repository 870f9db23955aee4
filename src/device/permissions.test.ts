import { Linking } from 'react-native';
import { nativeLocation } from '../../test/device/native/location';
import { nativeMediaLibrary } from '../../test/device/native/music-library';
import { nativeNotifications } from '../../test/device/native/notifications';
import { createSongLibrary } from './music-library/song-library';
import { createPermissionProvider } from './permissions';

const createPermissions = () => createPermissionProvider(createSongLibrary());

test('reports each permission and the location switch', async () => {
    nativeLocation.isServiceOn = false;
    nativeMediaLibrary.status = 'denied';
    expect(await createPermissions().getState()).toEqual({
        location: 'granted',
        backgroundLocation: 'undetermined',
        notifications: 'granted',
        musicLibrary: 'denied',
        isLocationServiceOn: false,
        isLocationPrecise: true,
    });
});

test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
    'reports %j as approximate location',
    async (details) => {
        nativeLocation.foregroundPermission = { status: 'granted', ...details };
        expect((await createPermissions().getState()).isLocationPrecise).toBe(false);
    },
);

test.each([
    [true, 'undetermined'],
    [false, 'denied'],
])('reports disabled notifications with canAskAgain %s as %s', async (canAskAgain, expected) => {
    nativeNotifications.permission = { status: 'denied', canAskAgain };
    expect((await createPermissions().getState()).notifications).toBe(expected);
});

test.each([
    ['location', nativeLocation.requestForegroundPermissionsAsync],
    ['backgroundLocation', nativeLocation.requestBackgroundPermissionsAsync],
    ['notifications', nativeNotifications.requestPermissionsAsync],
])('shows the system prompt for %s', async (kind, nativeRequest) => {
    await createPermissions().requestPermission(kind);
    expect(nativeRequest).toHaveBeenCalledTimes(1);
});

test('asks Android for audio, and not for photos or video', async () => {
    await createPermissions().requestPermission('musicLibrary');
    expect(nativeMediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(false, ['audio']);
});

test("opens Android's location switch", async () => {
    await createPermissions().openLocationSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});
