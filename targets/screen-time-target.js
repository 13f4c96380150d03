const { createConfig } = require('react-native-device-activity/config-plugin/createExpoTargetConfig');

/** The app's own. With the default of 18.0, nothing would lift a block on an older phone. */
const DEPLOYMENT_TARGET = '16.4';

module.exports = (type) => (config) => ({
  ...createConfig(type)(config),
  deploymentTarget: DEPLOYMENT_TARGET,
});
