/** Fills targets/ with the Swift of react-native-device-activity at prebuild, and keeps our target settings. */
const { withDangerousMod } = require('expo/config-plugins');
const { cpSync, readdirSync } = require('node:fs');
const { dirname, join } = require('node:path');

const LIBRARY = dirname(require.resolve('react-native-device-activity/package.json'));

module.exports = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      for (const name of readdirSync(join(LIBRARY, 'targets'))) {
        const target = join(mod.modRequest.projectRoot, 'targets', name);
        cpSync(join(LIBRARY, 'targets', name), target, {
          recursive: true,
          filter: (path) => !path.endsWith('expo-target.config.js'),
        });
        cpSync(join(LIBRARY, 'ios/Shared.swift'), join(target, 'Shared.swift'));
      }
      return mod;
    },
  ]);
