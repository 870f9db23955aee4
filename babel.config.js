module.exports = (api) => {
    api.cache(true);
    return {
        presets: ['babel-preset-expo'],
        plugins: [['react-native-unistyles/plugin', { root: 'src' }]],
        // Leaves Paper's unused components out of the bundles.
        env: { production: { plugins: ['react-native-paper/babel'] } },
    };
};
