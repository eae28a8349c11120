const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the remote push entitlement that expo-notifications adds; local notifications need none.
 * Mods run in reverse order, so list this plugin before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
