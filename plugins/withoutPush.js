import configPlugins from "expo/config-plugins.js";

/** expo-notifications adds the push entitlement. List this before it: the first listed runs last. */
export default function withoutPush(config) {
  return configPlugins.withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
}
