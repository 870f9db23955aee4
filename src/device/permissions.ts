import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PermissionKind, PermissionProvider, PermissionStatus } from '@/ports/permissions';
import type { SongLibrary } from './music-library/song-library';

async function getNotificationPermission(): Promise<PermissionStatus> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later report `denied` before the first prompt.
    return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

export function createPermissionProvider(songLibrary: SongLibrary): PermissionProvider {
    const requesters: Record<PermissionKind, () => Promise<unknown>> = {
        location: Location.requestForegroundPermissionsAsync,
        backgroundLocation: Location.requestBackgroundPermissionsAsync,
        notifications: () =>
            Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
        musicLibrary: songLibrary.requestPermission,
    };

    return {
        async getState() {
            const [foreground, background, isLocationServiceOn, notifications, musicLibrary] =
                await Promise.all([
                    Location.getForegroundPermissionsAsync(),
                    Location.getBackgroundPermissionsAsync(),
                    Location.hasServicesEnabledAsync(),
                    getNotificationPermission(),
                    songLibrary.getPermission(),
                ]);
            const isApproximate =
                foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse';
            return {
                location: foreground.status,
                backgroundLocation: background.status,
                notifications,
                musicLibrary,
                isLocationServiceOn,
                isLocationPrecise: !isApproximate,
            };
        },
        async requestPermission(kind) {
            await requesters[kind]();
        },
        openAppSettings: () => Linking.openSettings(),
        openLocationSettings: () =>
            Platform.OS === 'android'
                ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
                : Linking.openSettings(),
    };
}
