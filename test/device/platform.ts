import { Platform } from 'react-native';

const LATEST_VERSIONS = { android: 36, ios: '26.0' };
const expoPlatform = jest.requireMock('expo-modules-core').Platform;

export function setPlatform(os, version = LATEST_VERSIONS[os]) {
    const select = (values) => (os in values ? values[os] : (values.native ?? values.default));
    for (const platform of [Platform, expoPlatform]) {
        Object.assign(platform, { OS: os, select });
    }
    Object.defineProperty(Platform, 'Version', { value: version, configurable: true });
}

/** Waits until pending promises have settled and queued native events have been delivered. */
export function flushEvents() {
    return new Promise((resolve) => setImmediate(resolve));
}
