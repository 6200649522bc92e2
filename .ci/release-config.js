// Reads `expo config --type introspect --json` and fails if a release could reach the network or a cloud backup,
// would show Expo's placeholder splash, or would ignore the Reanimated flag in package.json.
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const { readFileSync } = require('node:fs');

const { android, ios } = JSON.parse(readFileSync(0, 'utf8'))._internal.modResults;
const { manifest } = android.manifest;
const granted = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

assert.deepEqual(granted, []);
assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
assert.deepEqual(
  Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
  [],
);
// AsyncStorage keeps its files out of iCloud unless this says otherwise.
assert.notEqual(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);

const { backgroundColor } = require('../app.json').expo.android.adaptiveIcon;
const splash = android.colors.resources.color.find(({ $ }) => $.name === 'splashscreen_background');
assert.equal(splash?._, backgroundColor);
assert.match(JSON.stringify(ios.splashScreenStoryboard), /SplashScreenLogo/);

const linking = JSON.parse(execSync('expo-modules-autolinking resolve --platform apple --json'));
assert.deepEqual(linking.configuration?.buildFromSource, ['react-native-reanimated']);

console.log('The release has no permission and no cloud backup, its own splash, and Reanimated from source.');
