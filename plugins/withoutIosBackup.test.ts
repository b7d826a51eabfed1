import { insertBackupExclusion } from './withoutIosBackup';

const APP_DELEGATE = `  ) -> Bool {
    let delegate = ReactNativeDelegate()
`;

test('excludes the database directory before React Native starts', () => {
  expect(insertBackupExclusion(APP_DELEGATE)).toMatch(
    /isExcludedFromBackup = true[^]*let delegate = ReactNativeDelegate\(\)/
  );
});

test('leaves an AppDelegate that has the exclusion unchanged', () => {
  const appDelegate = insertBackupExclusion(APP_DELEGATE);

  expect(insertBackupExclusion(appDelegate)).toBe(appDelegate);
});

test('throws when the AppDelegate lacks the anchor line', () => {
  expect(() => insertBackupExclusion('class AppDelegate {}')).toThrow(
    'AppDelegate.swift has no line "let delegate = ReactNativeDelegate()"'
  );
});
