import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
} from 'expo/config-plugins';

/**
 * From Android 12, `allowBackup: false` still permits device-to-device transfer.
 * The rules that forbid it are a resource of modules/device-privacy.
 */
const withDataExtractionRules: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults
    );
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

export default withDataExtractionRules;
