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
            // Metro cannot serve a lazy import that lies outside its project root.
            EXPO_NO_METRO_LAZY: '1',
            ...env,
        },
    });
}
