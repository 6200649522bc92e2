const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
const lib = path.join(__dirname, 'lib');

// A module is evaluated at its first use, which halves the number evaluated at start.
// `lib` keeps plain imports, or its inner loops would look up a module at every call.
const blockList = Object.fromEntries(
  readdirSync(lib, { recursive: true }).map((file) => [path.join(lib, file), true]),
);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
