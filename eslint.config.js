const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const TOOLING = {
    regex: '^\\.{1,2}/(.*/)?(dev|test|bench)/',
    message: 'Shipped code must not import from dev/, test/ or bench/.',
};
const DEVICE_LIBRARIES = {
    regex: '^(expo-(?!router|font|status-bar|splash-screen)|react-native-mmkv|@rnmapbox|@react-native-firebase|axios)|/modules/',
    message: 'Only src/device/ and src/api/ may import device libraries and axios.',
};
const UI_LIBRARIES = {
    regex: '^(react|expo)($|[-/])',
    message: 'This layer runs with no screen mounted: it must not import React or Expo.',
};

function forbidLayers(...layers) {
    return {
        regex: `^(@/|(\\.\\./)+)(${layers.join('|')})($|/)`,
        message: 'This import crosses a layer boundary. See docs/architecture.md.',
    };
}

function restrictImports(files, ...patterns) {
    return {
        files,
        ignores: ['**/*.test.*'],
        rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }] },
    };
}

const ADAPTERS = ['device', 'api'];
const UI = ['routes', 'screens', 'components', 'hooks', 'theme'];

module.exports = defineConfig([
    { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
    expoConfig,
    prettierConfig,
    {
        // tsc checks these for TypeScript, and they parse all of node_modules to do it again.
        rules: {
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    {
        files: ['src/**/*.tsx'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        'JSXElement[openingElement.name.name!="Text"] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
                    message: 'Text outside <Text> works in a browser, but is an error on a phone.',
                },
            ],
        },
    },
    restrictImports(['index.ts', 'src/**', 'modules/**', 'server/src/**']),
    restrictImports(['packages/**'], DEVICE_LIBRARIES, UI_LIBRARIES, { regex: '^@/' }),
    restrictImports(
        ['src/workout/**'],
        DEVICE_LIBRARIES,
        UI_LIBRARIES,
        forbidLayers(...ADAPTERS, ...UI, 'services', 'stores', 'storage', 'ports', 'locale'),
    ),
    restrictImports(
        ['src/{services,stores,storage,locale}/**'],
        DEVICE_LIBRARIES,
        UI_LIBRARIES,
        forbidLayers(...ADAPTERS, ...UI),
    ),
    restrictImports(
        [`src/{${UI.join(',')}}/**`],
        DEVICE_LIBRARIES,
        forbidLayers(...ADAPTERS, 'storage'),
    ),
    restrictImports(
        ['src/{device,api}/**'],
        forbidLayers('services', 'stores', 'storage', 'routes', 'screens'),
    ),
]);
