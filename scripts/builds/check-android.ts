import assert from 'node:assert/strict';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { assertText } from './scratch-project';

const EXPECTED_PERMISSIONS = [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_AUDIO',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
];
/** Gradle would merge these in from the libraries' own manifests. */
const EXPECTED_REMOVALS = [
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const REQUIRED_MANIFEST_TEXTS = [
    'android:foregroundServiceType="mediaPlayback"',
    'android:scheme="rubato"',
    '@drawable/notification_icon',
];
const SERVICE_TEXTS = [
    [MANIFEST_PATH, 'com.google.android.gms.games.APP_ID'],
    ['android/app/src/main/res/values/strings.xml', 'game_services_project_id'],
    ['android/app/build.gradle', 'com.google.gms.google-services'],
    ['android/app/build.gradle', 'com.google.firebase.crashlytics'],
    ['android/build.gradle', 'mapbox'],
] as const;

export async function checkAndroidProject(directory: string, hasServices: boolean): Promise<void> {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
        path.join(directory, MANIFEST_PATH),
    );
    const listPermissions = (isRemoved: boolean) =>
        (manifest['uses-permission'] ?? [])
            .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
            .map(({ $: attributes }) =>
                attributes['android:name'].replace('android.permission.', ''),
            )
            .sort();
    assert.deepEqual(listPermissions(false), EXPECTED_PERMISSIONS);
    assert.deepEqual(listPermissions(true), EXPECTED_REMOVALS);

    for (const text of REQUIRED_MANIFEST_TEXTS) assertText(directory, MANIFEST_PATH, text, true);
    for (const [file, text] of SERVICE_TEXTS) assertText(directory, file, text, hasServices);
}
