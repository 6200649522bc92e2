// Reads `expo config --type introspect --json` and fails if a release could reach the network or a cloud backup.
const assert = require('node:assert/strict');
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
console.log('The release asks for no permission and allows no cloud backup.');
