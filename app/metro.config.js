const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspace = path.dirname(__dirname);
const settingsFile = path.join(__dirname, '.env');

if (existsSync(settingsFile)) {
  process.loadEnvFile(settingsFile);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['node_modules', 'contract'].map(folder =>
    path.join(workspace, folder),
  ),
  // The address is compiled in, so a cached transform must not outlive it.
  cacheVersion: `server:${process.env.SERVER_URL}`,
});
