/** Has the last word on the app's entitlements, which other plugins add to and overwrite. */
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    // Every notification is local.
    delete mod.modResults['aps-environment'];
    // EAS can't export the app without it. Development builds use it too, and so meet the schema that readers will.
    mod.modResults['com.apple.developer.icloud-container-environment'] = 'Production';
    return mod;
  });
