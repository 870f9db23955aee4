const appConfig = require('../app.config');

module.exports = {
    name: appConfig.name,
    slug: appConfig.slug,
    scheme: appConfig.scheme,
    experiments: appConfig.experiments,
    platforms: ['web'],
    web: { favicon: '../assets/images/icon.png' },
};
