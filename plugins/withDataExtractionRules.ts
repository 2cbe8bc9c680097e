import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
      await XML.writeXMLAsync({
        path: join(modConfig.modRequest.platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': { exclude } } },
      });
      return modConfig;
    },
  ]);

/**
 * Excludes all app data from cloud backup on Android 12 and later; `android.allowBackup` covers earlier
 * versions. A direct transfer to a new phone uses no server, and remains allowed.
 */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

export default withDataExtractionRules;
