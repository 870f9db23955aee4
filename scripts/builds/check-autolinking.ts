import assert from 'node:assert/strict';
import { readProjectFile, runTool, type PhonePlatform } from './scratch-project';

const SERVICE_MODULES = [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    '@rnmapbox/maps',
    'game-network',
];
const EXCLUSION_SOURCES = {
    android: { file: 'android/settings.gradle', pattern: /expoAutolinking\.exclude = (\[.*\])/ },
    ios: { file: 'ios/Podfile', pattern: /use_expo_modules!\(exclude: (\[.*\])\)/ },
};

function readExcludedModules(directory: string, platform: PhonePlatform): string[] {
    const { file, pattern } = EXCLUSION_SOURCES[platform];
    const list = pattern.exec(readProjectFile(directory, file))?.[1];
    assert(list, `${file} does not match ${pattern}`);
    return JSON.parse(list);
}

/** Runs the two autolinking commands that Gradle and CocoaPods run. */
function listLinkedModules(directory: string, platform: PhonePlatform): string[] {
    const runAutolinking = (...options: string[]) =>
        JSON.parse(runTool(directory, ['expo-modules-autolinking', ...options, '--json']));
    const { dependencies } = runAutolinking('react-native-config', `--platform=${platform}`);
    const expoModules: { packageName: string }[] = runAutolinking(
        'resolve',
        `--platform=${platform === 'ios' ? 'apple' : platform}`,
        '--exclude',
        ...readExcludedModules(directory, platform),
    ).modules;
    return [...Object.keys(dependencies), ...expoModules.map(({ packageName }) => packageName)];
}

export function checkAutolinking(
    directory: string,
    platform: PhonePlatform,
    hasServices: boolean,
): void {
    const linkedModules = listLinkedModules(directory, platform);
    const expectedLinks = {
        'audio-interruptions': true,
        'expo-media-library': platform === 'android',
        'expo-widgets': platform === 'ios',
        'music-library': platform === 'ios',
        'react-native-mmkv': true,
        ...Object.fromEntries(SERVICE_MODULES.map((name) => [name, hasServices])),
    };
    for (const [name, isExpected] of Object.entries(expectedLinks)) {
        const message = `${name} must ${isExpected ? '' : 'not '}be linked on ${platform}`;
        assert.equal(linkedModules.includes(name), isExpected, message);
    }
}
