const { expo } = require('../app.json');

// Asset paths and config plugins in app.json resolve against the production root, and apply only to native builds.
module.exports = { name: expo.name, slug: expo.slug, scheme: expo.scheme, userInterfaceStyle: 'automatic' };
