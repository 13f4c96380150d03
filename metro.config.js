const { getDefaultConfig } = require('expo/metro-config');
const { checkReleaseSettings } = require('./plugins/release-settings');

const config = getDefaultConfig(module.path);

// A module's code runs when it is first used, so a launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  // Every way to make a release passes through here, and only here are its platform and mode known.
  if (['ios', 'android'].includes(platform) && !context.dev) checkReleaseSettings(process.env);
  // In a browser an icon is plain SVG, which is drawn in a fraction of the time that react-native-svg takes.
  return context.resolveRequest(
    context,
    platform === 'web'
      ? name.replace(/^lucide-react-native\/(icons\/.+)/, 'lucide-react/dist/esm/$1.mjs')
      : name,
    platform,
  );
};

// Build settings and Babel's plugins are written into the code, so a change to one has to miss the cache.
config.cacheVersion += JSON.stringify([
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  require('./babel.config').plugins.map(String),
]);

module.exports = config;
