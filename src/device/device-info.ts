import { nativeApplicationVersion } from 'expo-application';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { DeviceInfo } from '@/ports/system';

export function getDeviceInfo(): DeviceInfo {
    return {
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
        // On Android, `Platform.Version` is the API level.
        osVersion:
            Platform.OS === 'android' ? Platform.constants.Release : String(Platform.Version),
        appVersion: nativeApplicationVersion ?? 'unknown',
        measurementSystem: getLocales()[0].measurementSystem ?? 'metric',
    };
}
