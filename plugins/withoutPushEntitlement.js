const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds aps-environment, which local notifications do not need.
 * Mods run in reverse order, so app.json must list this plugin before expo-notifications.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

module.exports = withoutPushEntitlement;
