import Constants from 'expo-constants';

/** The `extra` section of app.config.js. */
interface BuildSettings {
    crashlyticsPlatforms?: string[];
    playGamesServerClientId?: string;
}

export function getBuildSettings(): BuildSettings {
    return Constants.expoConfig?.extra ?? {};
}
