const { existsSync } = require('node:fs');
const path = require('node:path');
const { loadProjectEnv } = require('@expo/env');

const PROJECT_ROOT = path.join(__dirname, '..');

function findProjectFile(relativePath) {
    return existsSync(path.join(PROJECT_ROOT, relativePath)) ? relativePath : undefined;
}

function getPlayGamesSettings() {
    const projectId = process.env.PLAY_GAMES_PROJECT_ID;
    const serverClientId = process.env.PLAY_GAMES_SERVER_CLIENT_ID;
    if (Boolean(projectId) !== Boolean(serverClientId)) {
        throw new Error(
            'Set both PLAY_GAMES_PROJECT_ID and PLAY_GAMES_SERVER_CLIENT_ID, or neither.',
        );
    }
    return projectId ? { projectId, serverClientId } : undefined;
}

/** The one source for both the app config and autolinking, so that they cannot disagree. */
function getOptionalServices() {
    // Gradle and CocoaPods run autolinking without Expo CLI, which would have loaded the .env files.
    loadProjectEnv(PROJECT_ROOT, { silent: true });
    return {
        firebaseFiles: {
            android: findProjectFile('./google-services.json'),
            ios: findProjectFile('./GoogleService-Info.plist'),
        },
        hasMapbox: Boolean(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
        hasGameCenter: process.env.GAME_CENTER_ENABLED === 'true',
        playGames: getPlayGamesSettings(),
    };
}

module.exports = { getOptionalServices };
