import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');
export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

const PREBUILD_INPUTS = [
    'app.config.js',
    'assets',
    'config',
    'modules',
    'package.json',
    'react-native.config.js',
];
const BUILD_SETTING_PATTERN = /^(EXPO_PUBLIC|APP|APPLE|GAME_CENTER|PLAY_GAMES)_/;

/** Runs an installed package's command without the caller's build settings, and returns stdout. */
export function runTool(
    directory: string,
    command: string[],
    settings: Record<string, string> = {},
): string {
    const inherited = Object.entries(process.env).filter(
        ([name]) => !BUILD_SETTING_PATTERN.test(name),
    );
    return execFileSync('npx', ['--no', '--', ...command], {
        cwd: directory,
        env: {
            ...Object.fromEntries(inherited),
            NODE_ENV: 'production',
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            ...settings,
        },
        encoding: 'utf8',
        stdio: 'pipe',
    });
}

export function readProjectFile(directory: string, relativePath: string): string {
    return readFileSync(path.join(directory, relativePath), 'utf8');
}

export function assertText(
    directory: string,
    file: string,
    text: string,
    isExpected: boolean,
): void {
    const isPresent = readProjectFile(directory, file).includes(text);
    assert.equal(
        isPresent,
        isExpected,
        `${file} must ${isExpected ? '' : 'not '}contain "${text}"`,
    );
}

function configureServices(directory: string): void {
    const files = {
        '.env': [
            'EXPO_PUBLIC_MAPBOX_TOKEN=pk.placeholder',
            'GAME_CENTER_ENABLED=true',
            'PLAY_GAMES_PROJECT_ID=123456789012',
            'PLAY_GAMES_SERVER_CLIENT_ID=placeholder',
        ].join('\n'),
        'google-services.json': '{}',
        'GoogleService-Info.plist': plist.build({ BUNDLE_ID: 'app.rubato' }),
    };
    for (const [name, content] of Object.entries(files)) {
        writeFileSync(path.join(directory, name), content);
    }
}

/** Generates both native projects in `directory`. It needs neither platform's SDK. */
export function prebuildProject(directory: string, hasServices: boolean): void {
    for (const name of PREBUILD_INPUTS) {
        cpSync(path.join(REPOSITORY_ROOT, name), path.join(directory, name), { recursive: true });
    }
    symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
    if (hasServices) configureServices(directory);
    runTool(directory, ['expo', 'prebuild', '--no-install']);
}
