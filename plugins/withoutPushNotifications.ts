import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins';

const withoutPushEntitlement: ConfigPlugin = config =>
  withEntitlementsPlist(config, modConfig => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutFirebaseAutoInit: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false'
    );
    return modConfig;
  });

/**
 * Reminders are local, but expo-notifications always configures push. Mods run
 * in reverse order, so app.json must list this plugin before expo-notifications.
 */
const withoutPushNotifications: ConfigPlugin = config =>
  withPlugins(config, [withoutPushEntitlement, withoutFirebaseAutoInit]);

export default withoutPushNotifications;
