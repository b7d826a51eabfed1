import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// The first statement of application(_:didFinishLaunchingWithOptions:).
const ANCHOR = '    let delegate = ReactNativeDelegate()';

const BACKUP_EXCLUSION = `    do {
      var databaseDirectory = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude Documents/SQLite from backup: %@", error.localizedDescription)
    }

`;

export function insertBackupExclusion(appDelegate: string): string {
  if (appDelegate.includes(BACKUP_EXCLUSION)) return appDelegate;
  if (!appDelegate.includes(ANCHOR)) {
    throw new Error(
      `Cannot insert the backup exclusion: AppDelegate.swift has no line "${ANCHOR.trim()}"`
    );
  }
  return appDelegate.replace(ANCHOR, BACKUP_EXCLUSION + ANCHOR);
}

/** iCloud backs up expo-sqlite's directory by default, and no Expo API excludes it. */
const withoutIosBackup: ConfigPlugin = config =>
  withAppDelegate(config, modConfig => {
    const { modResults } = modConfig;
    modResults.contents = insertBackupExclusion(modResults.contents);
    return modConfig;
  });

export default withoutIosBackup;
