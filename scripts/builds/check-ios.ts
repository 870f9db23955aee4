import assert from 'node:assert/strict';
import plist from '@expo/plist';
import { assertText, readProjectFile } from './scratch-project';

const EXPECTED_USAGE_KEYS = [
    'NSAppleMusicUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
];
const GAME_CENTER_USAGE_KEY = 'NSGKFriendListUsageDescription';
/** expo-dev-client adds it to find Metro, and removes it from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';
const ENTITLEMENTS_PATH = 'ios/Rubato/Rubato.entitlements';
const REQUIRED_TEXTS = [
    [ENTITLEMENTS_PATH, 'group.app.rubato'],
    ['ios/ExpoWidgetsTarget/index.swift', 'WidgetLiveActivity()'],
    ['ios/Rubato/Info.plist', '<string>rubato</string>'],
] as const;
const SERVICE_TEXTS = [
    [ENTITLEMENTS_PATH, 'com.apple.developer.game-center'],
    ['ios/Rubato/AppDelegate.swift', 'FirebaseApp.configure()'],
    ['ios/Podfile', '$RNFirebaseDisableSPM = true'],
    ['ios/Podfile', '$RNMapboxMaps.post_install'],
    ['ios/Podfile.properties.json', '"ios.useFrameworks": "static"'],
] as const;

export function checkIosProject(directory: string, hasServices: boolean): void {
    const info = plist.parse(readProjectFile(directory, 'ios/Rubato/Info.plist'));
    const usageKeys = Object.keys(info).filter(
        (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
    );
    const expectedKeys = [...EXPECTED_USAGE_KEYS, ...(hasServices ? [GAME_CENTER_USAGE_KEY] : [])];
    assert.deepEqual(usageKeys.sort(), expectedKeys.sort());
    for (const key of usageKeys) {
        assert.match(info[key], /^Rubato /, `${key} has a library's default text`);
    }
    // expo-task-manager always adds `fetch`.
    assert.deepEqual(info.UIBackgroundModes.sort(), ['audio', 'fetch', 'location']);
    assert.equal(info.NSSupportsLiveActivities, true);

    for (const [file, text] of REQUIRED_TEXTS) assertText(directory, file, text, true);
    for (const [file, text] of SERVICE_TEXTS) assertText(directory, file, text, hasServices);
}
