const UNTRANSPILED_PACKAGES = ['(jest-)?react-native', '@react-native', '@?expo', '@rnmapbox'];

module.exports = {
    displayName: 'device',
    rootDir: '../..',
    preset: 'jest-expo',
    testMatch: ['<rootDir>/src/device/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/device/setup.ts'],
    moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/src/$1',
        // The preset resolves iOS files, and there this function does nothing.
        '^\\./setNotificationChannelAsync$': './setNotificationChannelAsync.android',
    },
    transformIgnorePatterns: [
        `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
        'node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
};
