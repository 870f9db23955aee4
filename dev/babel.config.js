module.exports = (api) => {
    api.cache(true);
    return {
        presets: ['babel-preset-expo'],
        // With the wrong root, Unistyles' styles vanish without an error.
        plugins: [['react-native-unistyles/plugin', { root: '../src' }]],
    };
};
