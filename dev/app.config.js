const path = require('node:path');
const { getConfig } = require('expo/config');

// The app's own configuration, without the icons and native plugins that only a phone build reads.
const { name, slug, scheme, userInterfaceStyle, web, extra } = getConfig(path.dirname(__dirname)).exp;

module.exports = { name, slug, scheme, userInterfaceStyle, web: { ...web, favicon: `../${web.favicon}` }, extra };
