const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of the entry point in `projectDirectory`. All three entries use it. */
function createMetroConfig(projectDirectory) {
    const config = getDefaultConfig(projectDirectory);
    config.watchFolders = [path.dirname(__dirname)];
    // Cargo writes thousands of files there while Metro is running.
    config.resolver.blockList = [config.resolver.blockList, /src-tauri\/target/].flat();
    // Babel's module transform, which is React Native's default, yields 0.18 MB less Hermes bytecode than Expo's.
    config.transformer.getTransformOptions = async () => ({
        transform: { experimentalImportSupport: false, inlineRequires: false },
    });
    return config;
}

module.exports = { createMetroConfig };
