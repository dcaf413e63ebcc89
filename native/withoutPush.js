const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, but expo-notifications always adds the push entitlement.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
