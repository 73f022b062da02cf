import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** expo-notifications and expo-widgets both add the entitlement, and the app uses no push service. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** The rules are a resource of modules/hands-free. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

export const withPrivacyDefaults: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withDataExtractionRules]);
