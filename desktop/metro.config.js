const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Cargo writes thousands of files there while Metro is running.
config.resolver.blockList = [config.resolver.blockList, /src-tauri\/target/].flat();

module.exports = config;
