import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';
import { androidName, appGroup } from './src/widget/widgetIds.json';

const APPLICATION_ID = 'com.footingapp.footing';
const appleTeamId = process.env.APPLE_TEAM_ID;

const WIDGET_FONTS = [
  './node_modules/@expo-google-fonts/fraunces/400Regular_Italic/Fraunces_400Regular_Italic.ttf',
  './node_modules/@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf',
] as const;

const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [...WIDGET_FONTS],
  widgets: [
    {
      name: androidName,
      label: 'Quote of the day',
      description: 'A new saying each day. Tap it to open Footing.',
      previewImage: './assets/widget-preview.png',
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      widgetFeatures: 'reconfigurable|configuration_optional',
      // Android's minimum. The first update after midnight changes the quote.
      updatePeriodMillis: 1_800_000,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Footing',
  slug: 'footing',
  scheme: 'footing',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    ...(appleTeamId && { appleTeamId }),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [appGroup] },
    // `pod install` adds the reasons that each library declares.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and those shared through the App Group.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    // The project template and libraries request these for features that Footing lacks.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so the first plugin sees what the others added.
    './plugins/withoutPushEntitlement',
    './plugins/withoutReleaseInternet',
    './plugins/withoutAndroidBackup',
    './plugins/withoutIosBackup',
    './plugins/withoutWidgetActivityHistory',
    [
      'expo-splash-screen',
      {
        image: './assets/rounded-icon.png',
        imageWidth: 112,
        backgroundColor: '#F3F5FA',
        dark: {
          image: './assets/rounded-icon.png',
          backgroundColor: '#0D1016',
        },
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#236BE8' },
    ],
    [
      'expo-local-authentication',
      {
        faceIDPermission: 'Footing uses Face ID so that only you can open it.',
      },
    ],
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
    [
      './plugins/withIosWidgetResources',
      { filePaths: ['./src/content/quotes.json', ...WIDGET_FONTS] },
    ],
    '@bacons/apple-targets',
  ],
};

export default config;
