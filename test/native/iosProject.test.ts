import { existsSync } from 'node:fs';

import { version } from '../../package.json';
import quotes from '../../src/content/quotes.json';
import { WIDGET_COLORS } from '../../src/theme/widgetColors';
import { appGroup, tapUrl } from '../../src/widget/widgetIds.json';
import { setUpPrebuiltProject } from './prebuiltProject';

const APP_ENTITLEMENTS = 'ios/Footing/Footing.entitlements';
const WIDGET_ENTITLEMENTS = 'ios/.targets/FootingWidget/generated.entitlements';
const APP_INFO = 'ios/Footing/Info.plist';
const XCODE_PROJECT = 'ios/Footing.xcodeproj/project.pbxproj';

const { getPath, readText } = setUpPrebuiltProject('ios');

/** Reads a property list with the whitespace between its tags removed. */
function readPlist(path) {
  return readText(path).replace(/>\s+</g, '><');
}

/** Returns the value of `name` in each build configuration: two for the app, then two for the widget. */
function readBuildSettings(name) {
  const pattern = new RegExp(`\\b${name} = "?([^";]+)`, 'g');
  return [...readText(XCODE_PROJECT).matchAll(pattern)].map(match => match[1]);
}

function readWidgetColor(name) {
  const path = `targets/widget/Assets.xcassets/${name}.colorset/Contents.json`;
  const { red, green, blue } = JSON.parse(readText(path)).colors[0].color
    .components;
  const channels = [red, green, blue].map(value => Math.round(value * 255));
  return `#${Buffer.from(channels).toString('hex').toUpperCase()}`;
}

describe('widget', () => {
  test('is embedded in the app', () => {
    expect(readText(XCODE_PROJECT)).toContain(
      'FootingWidget.appex in Embed Foundation Extensions'
    );
  });

  test.each([APP_ENTITLEMENTS, WIDGET_ENTITLEMENTS])(
    'has the App Group in %s',
    path => {
      expect(readPlist(path)).toContain(
        `<key>com.apple.security.application-groups</key><array><string>${appGroup}</string></array>`
      );
    }
  );

  test('reads the App Group that the app writes', () => {
    expect(readText('targets/widget/QuoteProvider.swift')).toContain(
      `appGroup = "${appGroup}"`
    );
  });

  test('opens the same link as the Android widget', () => {
    expect(readText('targets/widget/QuoteWidget.swift')).toContain(
      `.widgetURL(URL(string: "${tapUrl}"))`
    );
  });

  test('bundles every file in its directory except its configuration', () => {
    expect(readText(XCODE_PROJECT)).toMatch(
      /membershipExceptions = \(\s*Info.plist,\s*"expo-target.config.js",\s*\)/
    );
  });

  test('has the same quotes as the app', () => {
    expect(JSON.parse(readText('targets/widget/quotes.json'))).toEqual(quotes);
  });

  test.each(['Figtree_600SemiBold.ttf', 'Fraunces_400Regular_Italic.ttf'])(
    'has the font %s',
    fileName => {
      expect(existsSync(getPath(`targets/widget/${fileName}`))).toBe(true);
      expect(readPlist('targets/widget/Info.plist')).toContain(fileName);
    }
  );

  test.each([
    ['$widgetBackground', WIDGET_COLORS.card],
    ['$accent', WIDGET_COLORS.authorText],
    ['quoteText', WIDGET_COLORS.quoteText],
    ['backdropStart', WIDGET_COLORS.backdropStart],
    ['backdropEnd', WIDGET_COLORS.backdropEnd],
  ])('has the same %s colour as the preview', (name, expectedColor) => {
    expect(readWidgetColor(name)).toBe(expectedColor);
  });
});

describe('privacy', () => {
  test('has no push entitlement', () => {
    expect(readPlist(APP_ENTITLEMENTS)).not.toContain('aps-environment');
  });

  test('excludes the database directory from backup', () => {
    expect(readText('ios/Footing/AppDelegate.swift')).toMatch(
      /"SQLite"[^]*isExcludedFromBackup = true/
    );
  });

  describe.each(['ios/Footing', 'targets/widget'])(
    'the manifest in %s',
    directory => {
      test.each([
        ['no tracking', '<key>NSPrivacyTracking</key><false/>'],
        ['no collected data', '<key>NSPrivacyCollectedDataTypes</key><array/>'],
        ['its use of App Group defaults', '<string>1C8F.1</string>'],
      ])('declares %s', (_description, expectedXml) => {
        expect(readPlist(`${directory}/PrivacyInfo.xcprivacy`)).toContain(
          expectedXml
        );
      });
    }
  );
});

describe('store configuration', () => {
  test('prefixes the bundle identifier of the widget with that of the app', () => {
    expect(new Set(readBuildSettings('PRODUCT_BUNDLE_IDENTIFIER'))).toEqual(
      new Set(['com.footingapp.footing', 'com.footingapp.footing.widget'])
    );
  });

  test.each([
    ['DEVELOPMENT_TEAM', 'TESTTEAM01'],
    ['MARKETING_VERSION', version],
    ['TARGETED_DEVICE_FAMILY', '1,2'],
  ])('sets %s to %s on both targets', (name, expectedValue) => {
    expect(readBuildSettings(name)).toEqual(Array(4).fill(expectedValue));
  });

  test('opens footing:// links', () => {
    expect(readPlist(APP_INFO)).toContain(
      '<key>CFBundleURLSchemes</key><array><string>footing</string>'
    );
  });

  test('explains its use of Face ID', () => {
    expect(readPlist(APP_INFO)).toContain(
      '<key>NSFaceIDUsageDescription</key><string>Footing uses Face ID so that only you can open it.</string>'
    );
  });
});
