// expo-notifications adds the push entitlement, which a free Apple team cannot sign. Reminders are
// local and need none. Expo applies these changes last plugin first, so app.json lists this one earlier.
const { withEntitlementsPlist } = require("expo/config-plugins");

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
  withEntitlementsPlist(config, (withEntitlements) => {
    delete withEntitlements.modResults["aps-environment"];
    return withEntitlements;
  });
