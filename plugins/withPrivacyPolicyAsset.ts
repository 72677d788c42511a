import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

/** Gives PrivacyPolicyActivity the text that the in-app page shows. */
const withPrivacyPolicyAsset: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'src/content/privacyPolicy.json'),
        path.join(platformProjectRoot, 'app/src/main/assets/privacyPolicy.json')
      );
      return modConfig;
    },
  ]);

export default withPrivacyPolicyAsset;
