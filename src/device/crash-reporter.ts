import { Platform } from 'react-native';
import type { CrashReporter } from '@/ports/system';
import { getBuildSettings } from './build-settings';

type CrashlyticsLibrary = typeof import('@react-native-firebase/crashlytics');

export function createCrashReporter(): CrashReporter | null {
    // Without a google-services file Firebase is not linked, and importing it would throw.
    if (!getBuildSettings().crashlyticsPlatforms?.includes(Platform.OS)) return null;
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const library: CrashlyticsLibrary = require('@react-native-firebase/crashlytics');
    // Creating the instance installs the handler of uncaught errors, so it cannot be lazy.
    const crashlytics = library.getCrashlytics();
    return { recordError: (error) => library.recordError(crashlytics, error) };
}
