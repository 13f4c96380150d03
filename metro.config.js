const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// A module's code runs when it is first used, so a launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Build settings are written into the code, so a change to one has to miss the cache.
config.cacheVersion += JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

module.exports = config;
