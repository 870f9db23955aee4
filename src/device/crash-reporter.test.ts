import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { setPlatform } from '../../test/device/platform';
import { createCrashReporter } from './crash-reporter';

jest.mock('expo-constants', () => ({
    expoConfig: { extra: { crashlyticsPlatforms: ['android'] } },
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: jest.fn(() => 'instance'),
    recordError: jest.fn(),
}));

test('is null on a platform with no google-services file', () => {
    setPlatform('ios');
    expect(createCrashReporter()).toBeNull();
});

test('starts Crashlytics at once, so that it sees uncaught errors', () => {
    createCrashReporter();
    expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

test('records a caught error', () => {
    const error = new Error('Render failed');
    createCrashReporter().recordError(error);
    expect(recordError).toHaveBeenCalledWith('instance', error);
});
