const ESM_ONLY_PACKAGES = ['jose', 'openid-client', 'oauth4webapi'];

module.exports = {
    displayName: 'server',
    rootDir: '..',
    testMatch: ['<rootDir>/{server,dev/server}/**/*.test.ts'],
    transform: {
        '\\.[jt]s$': [
            'babel-jest',
            {
                configFile: false,
                presets: ['@babel/preset-typescript'],
                plugins: ['@babel/plugin-transform-modules-commonjs'],
            },
        ],
    },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
};
