import { XML } from 'expo/config-plugins';
import { existsSync, readdirSync } from 'node:fs';

import { version } from '../../package.json';
import { THEMES } from '../../src/theme/colors';
import { setUpPrebuiltProject } from './prebuiltProject';

const MAIN = 'android/app/src/main';

const { getPath, readText } = setUpPrebuiltProject('android');

function readXml(path) {
  return XML.parseXMLAsync(readText(path));
}

async function readApplication() {
  const { manifest } = await readXml(`${MAIN}/AndroidManifest.xml`);
  return manifest.application[0];
}

/** Returns the intent filters of the `tagName` element called `name`. */
async function readIntentFilters(tagName, name) {
  const components = (await readApplication())[tagName];
  return components.find(({ $ }) => $['android:name'] === name)[
    'intent-filter'
  ];
}

async function readPermissions(sourceSet) {
  const { manifest } = await readXml(
    `android/app/src/${sourceSet}/AndroidManifest.xml`
  );
  const permissions = { requested: [], removed: [] };
  for (const { $ } of manifest['uses-permission']) {
    const status = $['tools:node'] === 'remove' ? 'removed' : 'requested';
    permissions[status].push($['android:name']);
  }
  return permissions;
}

describe('widget', () => {
  test('has a receiver for updates', async () => {
    const [filter] = await readIntentFilters('receiver', '.widget.QuoteWidget');

    expect(filter.action).toContainEqual({
      $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' },
    });
  });

  test('has a configuration activity', async () => {
    const [filter] = await readIntentFilters(
      'activity',
      '.WidgetConfigurationActivity'
    );

    expect(filter.action).toContainEqual({
      $: { 'android:name': 'android.appwidget.action.APPWIDGET_CONFIGURE' },
    });
  });

  test('finishes the configuration activity when the user leaves it', async () => {
    const { activity } = await readApplication();

    expect(activity.map(({ $ }) => $)).toContainEqual(
      expect.objectContaining({
        'android:name': '.WidgetConfigurationActivity',
        'android:noHistory': 'true',
      })
    );
  });

  test('is reconfigurable and updates every 30 minutes', async () => {
    const xml = await readXml(`${MAIN}/res/xml/widgetprovider_quotewidget.xml`);

    expect(xml['appwidget-provider'].$).toMatchObject({
      'android:configure': 'com.footingapp.footing.WidgetConfigurationActivity',
      'android:widgetFeatures': 'reconfigurable|configuration_optional',
      'android:updatePeriodMillis': '1800000',
    });
  });

  test('has its fonts as assets', () => {
    expect(readdirSync(getPath(`${MAIN}/assets/fonts`))).toEqual([
      'Figtree_600SemiBold.ttf',
      'Fraunces_400Regular_Italic.ttf',
    ]);
  });
});

describe('privacy', () => {
  test('turns backup off', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('excludes every storage domain from cloud backup', async () => {
    const xml = await readXml(`${MAIN}/res/xml/data_extraction_rules.xml`);
    const [{ exclude }] = xml['data-extraction-rules']['cloud-backup'];

    expect(exclude.map(({ $ }) => $)).toEqual([
      { domain: 'root', path: '.' },
      { domain: 'file', path: '.' },
      { domain: 'database', path: '.' },
      { domain: 'sharedpref', path: '.' },
      { domain: 'external', path: '.' },
    ]);
  });

  test('requests permissions only for Metro, the lock and haptics', async () => {
    expect((await readPermissions('main')).requested).toEqual([
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  test('removes INTERNET from release builds', async () => {
    expect(await readPermissions('release')).toEqual({
      requested: [],
      removed: ['android.permission.INTERNET'],
    });
  });

  test('removes the storage, overlay, push and referrer permissions', async () => {
    expect((await readPermissions('main')).removed).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });
});

describe('store configuration', () => {
  test.each([
    `applicationId 'com.footingapp.footing'`,
    `versionName "${version}"`,
  ])('sets %s', setting => {
    expect(readText('android/app/build.gradle')).toContain(setting);
  });

  test('opens footing:// links', async () => {
    const filters = await readIntentFilters('activity', '.MainActivity');

    expect(filters.flatMap(filter => filter.data ?? [])).toEqual([
      { $: { 'android:scheme': 'footing' } },
    ]);
  });

  test.each([
    'mipmap-xxxhdpi/ic_launcher_background.webp',
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable/quotewidget_preview.png',
  ])('has the image %s', path => {
    expect(existsSync(getPath(`${MAIN}/res/${path}`))).toBe(true);
  });

  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('gives the splash screen the %s background', (colorScheme, directory) => {
    expect(readText(`${MAIN}/res/${directory}/colors.xml`)).toContain(
      `"splashscreen_background">${THEMES[colorScheme].colors.background}<`
    );
  });
});
