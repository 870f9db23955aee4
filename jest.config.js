const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

const UNTRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    'gifted-charts-core',
    '@shopify/flash-list',
];

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'logic',
            testMatch: ['<rootDir>/{src,packages,dev,test,bench,scripts}/**/*.test.ts'],
            testPathIgnorePatterns: ['<rootDir>/(src/device|dev/server|test/integration)/'],
            moduleNameMapper: sourceAlias,
            transformIgnorePatterns: ['node_modules/(?!@rapideditor)'],
            transform: {
                '\\.(ts|mjs)$': [
                    'babel-jest',
                    {
                        configFile: false,
                        presets: ['@babel/preset-typescript'],
                        plugins: [
                            '@babel/plugin-transform-modules-commonjs',
                            '@babel/plugin-transform-dynamic-import',
                        ],
                    },
                ],
            },
        },
        {
            displayName: 'screens',
            preset: 'jest-expo',
            testMatch: ['<rootDir>/src/{screens,components}/**/*.test.tsx'],
            // Jest hangs with no output when this resolver is missing.
            resolver: 'react-native-worklets/jest/resolver.js',
            setupFiles: ['<rootDir>/test/setup/screens.ts'],
            moduleNameMapper: {
                ...sourceAlias,
                '^lucide-react-native/icons/(.*)$':
                    '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
            },
            transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
        },
        '<rootDir>/{server,test/device,test/integration}/jest.config.js',
    ],
};
