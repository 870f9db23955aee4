const { withPodfile, withSettingsGradle } = require('expo/config-plugins');

// Each pattern also matches its own replacement, so a second prebuild updates the list.
const PODFILE_PATTERN = /use_expo_modules!.*/;
const GRADLE_PATTERN = /(expoAutolinking\.exclude = .*\n)?expoAutolinking\.useExpoModules\(\)/;

function replaceInFile(config, pattern, replacement) {
    const file = config.modResults;
    if (!pattern.test(file.contents)) throw new Error(`${file.path} does not match ${pattern}`);
    file.contents = file.contents.replace(pattern, replacement);
    return config;
}

/** Keeps Expo modules out of a build. The list in package.json cannot depend on settings. */
module.exports = function withExcludedModules(appConfig, { ios, android }) {
    const iosConfig = withPodfile(appConfig, (config) =>
        replaceInFile(
            config,
            PODFILE_PATTERN,
            `use_expo_modules!(exclude: ${JSON.stringify(ios)})`,
        ),
    );
    return withSettingsGradle(iosConfig, (config) =>
        replaceInFile(
            config,
            GRADLE_PATTERN,
            `expoAutolinking.exclude = ${JSON.stringify(android)}\nexpoAutolinking.useExpoModules()`,
        ),
    );
};
