const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

/** Metro cannot follow the `require` calls of this package's default, UMD, build. */
const ALIASES = { 'jsonc-parser': 'jsonc-parser/lib/esm/main.js' };

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, ALIASES[name] ?? name, platform);

module.exports = config;
