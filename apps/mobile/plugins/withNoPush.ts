import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Removes the push entitlement that expo-notifications adds. Reminders are local. */
export const withNoPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
