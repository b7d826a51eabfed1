import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { copyFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

const TARGET_DIRECTORY = 'targets/widget';

/** Copies `filePaths` to the widget's directory, whose files Xcode bundles with the extension. */
const withIosWidgetResources: ConfigPlugin<{ filePaths: string[] }> = (
  config,
  { filePaths }
) =>
  withDangerousMod(config, [
    'ios',
    async modConfig => {
      const { projectRoot } = modConfig.modRequest;
      for (const filePath of filePaths) {
        await copyFile(
          join(projectRoot, filePath),
          join(projectRoot, TARGET_DIRECTORY, basename(filePath))
        );
      }
      return modConfig;
    },
  ]);

export default withIosWidgetResources;
