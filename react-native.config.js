const { getOptionalServices } = require('./config/optional-services');

const { firebaseFiles, hasMapbox } = getOptionalServices();

/** Autolinking skips a platform whose entry is null. */
function linkPlatforms({ android, ios }) {
    return { platforms: { ...(!android && { android: null }), ...(!ios && { ios: null }) } };
}

module.exports = {
    dependencies: {
        '@react-native-firebase/app': linkPlatforms(firebaseFiles),
        '@react-native-firebase/crashlytics': linkPlatforms(firebaseFiles),
        '@rnmapbox/maps': linkPlatforms({ android: hasMapbox, ios: hasMapbox }),
        // It ships a second pod, an image loader, that would link the Photos framework.
        'expo-media-library': linkPlatforms({ android: true, ios: false }),
    },
};
