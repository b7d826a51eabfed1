import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { join } from 'node:path';

const RULES_RESOURCE = 'xml/data_extraction_rules';

// Excluding `root` does not exclude the other domains.
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesFile: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const { platformProjectRoot } = modConfig.modRequest;
      const exclude = STORAGE_DOMAINS.map(domain => ({
        $: { domain, path: '.' },
      }));
      await XML.writeXMLAsync({
        path: join(
          platformProjectRoot,
          `app/src/main/res/${RULES_RESOURCE}.xml`
        ),
        xml: { 'data-extraction-rules': { 'cloud-backup': { exclude } } },
      });
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults
    );
    application.$['android:dataExtractionRules'] = `@${RULES_RESOURCE}`;
    return modConfig;
  });

/** Excludes all app data from cloud backup on Android 12 and later. */
const withoutAndroidBackup: ConfigPlugin = config =>
  withPlugins(config, [withRulesFile, withRulesAttribute]);

export default withoutAndroidBackup;
