const { withEntitlementsPlist } = require('expo/config-plugins');

/** Notifications are local, so the push entitlement that expo-notifications adds is taken out again. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
