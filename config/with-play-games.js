const { AndroidConfig, withAndroidManifest, withStringsXml } = require('expo/config-plugins');

// A string resource, because the manifest would parse the bare id as a number.
const RESOURCE_NAME = 'game_services_project_id';

module.exports = function withPlayGames(appConfig, { projectId }) {
    const stringsConfig = withStringsXml(appConfig, (config) => {
        const item = AndroidConfig.Resources.buildResourceItem({
            name: RESOURCE_NAME,
            value: projectId,
            translatable: false,
        });
        config.modResults = AndroidConfig.Strings.setStringItem([item], config.modResults);
        return config;
    });
    return withAndroidManifest(stringsConfig, (config) => {
        AndroidConfig.Manifest.addMetaDataItemToMainApplication(
            AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults),
            'com.google.android.gms.games.APP_ID',
            `@string/${RESOURCE_NAME}`,
        );
        return config;
    });
};
