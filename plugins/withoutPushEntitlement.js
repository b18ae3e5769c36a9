const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, so the app needs no push entitlement. Mods run in reverse order, so this
 * plugin is listed before expo-notifications, which adds the entitlement.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
