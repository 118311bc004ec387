const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme, version, userInterfaceStyle } = getConfig(path.dirname(__dirname), {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  web: { output: 'single', favicon: path.resolve(__dirname, '../Frontend/assets/icons/icon.png') },
};
