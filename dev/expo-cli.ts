import { spawn, type ChildProcess } from 'node:child_process';

/** Runs Expo's CLI with `dev/` as its project root. */
export function spawnExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
    return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd: __dirname,
        stdio: 'inherit',
        env: {
            ...process.env,
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_UNSTABLE_HEADLESS: '1',
            BROWSER: 'none',
            ...env,
        },
    });
}
