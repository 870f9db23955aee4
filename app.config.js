const { getOptionalServices } = require('./config/optional-services');
const { version } = require('./package.json');

const LIME = '#a3e635';
const NEAR_BLACK = '#0a0a0a';

const PERMISSION_TEXTS = {
    location: 'Rubato uses your location to measure your distance and pace during a workout.',
    backgroundLocation:
        'Rubato keeps measuring your workout while your phone is locked. It stops when you finish.',
    musicLibrary: 'Rubato plays your songs during a workout, and slows them when you fall behind.',
    friends: 'Rubato shows your Game Center friends on your leaderboards.',
    // Never shown. The App Store rejects a build without it, because expo-location links CoreMotion.
    motion: 'Rubato does not read your motion or fitness activity.',
};

const services = getOptionalServices();
const appId = process.env.APP_ID || 'app.rubato';
const buildNumber = Number(process.env.APP_BUILD_NUMBER || 1);
const crashlyticsPlatforms = ['android', 'ios'].filter((name) => services.firebaseFiles[name]);

const corePlugins = [
    ['expo-router', { root: './src/routes' }],
    [
        'expo-splash-screen',
        { image: './assets/images/splash-icon.png', imageWidth: 200, backgroundColor: NEAR_BLACK },
    ],
    [
        'expo-location',
        {
            locationWhenInUsePermission: PERMISSION_TEXTS.location,
            locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.backgroundLocation,
            locationAlwaysPermission: PERMISSION_TEXTS.backgroundLocation,
            motionUsagePermission: PERMISSION_TEXTS.motion,
            isIosBackgroundLocationEnabled: true,
            isAndroidBackgroundLocationEnabled: true,
            isAndroidForegroundServiceEnabled: true,
        },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    [
        'expo-media-library',
        { granularPermissions: ['audio'], photosPermission: false, savePhotosPermission: false },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: LIME }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-widgets', { bundleIdentifier: `${appId}.widgets`, groupIdentifier: `group.${appId}` }],
    [
        './config/with-excluded-modules',
        {
            // On iOS, expo-media-library reads Photos and not Music.
            ios: ['expo-media-library', ...(services.hasGameCenter ? [] : ['game-network'])],
            android: ['expo-widgets', ...(services.playGames ? [] : ['game-network'])],
        },
    ],
];

const crashlyticsPlugins = [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
    name: 'Rubato',
    slug: 'rubato',
    scheme: 'rubato',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: NEAR_BLACK,
    icon: './assets/images/icon.png',
    experiments: { reactCompiler: true },
    android: {
        package: appId,
        versionCode: buildNumber,
        googleServicesFile: services.firebaseFiles.android,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon.png',
            monochromeImage: './assets/images/adaptive-icon.png',
            backgroundColor: LIME,
        },
        // The location task delivers its fixes as persisted jobs.
        permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
        blockedPermissions: [
            'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
    },
    ios: {
        bundleIdentifier: appId,
        buildNumber: String(buildNumber),
        appleTeamId: process.env.APPLE_TEAM_ID || undefined,
        googleServicesFile: services.firebaseFiles.ios,
        config: { usesNonExemptEncryption: false },
        entitlements: services.hasGameCenter ? { 'com.apple.developer.game-center': true } : {},
        infoPlist: {
            NSAppleMusicUsageDescription: PERMISSION_TEXTS.musicLibrary,
            ...(services.hasGameCenter && {
                NSGKFriendListUsageDescription: PERMISSION_TEXTS.friends,
            }),
        },
    },
    plugins: [
        ...corePlugins,
        ...(crashlyticsPlatforms.length > 0 ? crashlyticsPlugins : []),
        ...(services.hasMapbox ? ['@rnmapbox/maps'] : []),
        ...(services.playGames ? [['./config/with-play-games', services.playGames]] : []),
    ],
    // Read by src/device/build-settings.ts.
    extra: { crashlyticsPlatforms, playGamesServerClientId: services.playGames?.serverClientId },
};
