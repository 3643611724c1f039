const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel's module transform, which is React Native's default, yields 0.18 MB less Hermes bytecode than Expo's.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
