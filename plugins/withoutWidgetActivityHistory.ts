import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from 'expo/config-plugins';

const ACTIVITY_NAME = '.WidgetConfigurationActivity';

/**
 * Finishes the widget's configuration activity when the user leaves it. Its React
 * root would otherwise stay mounted and handle the Back presses of the main activity.
 */
const withoutWidgetActivityHistory: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults
    );
    const activity = application.activity?.find(
      ({ $ }) => $['android:name'] === ACTIVITY_NAME
    );
    if (!activity) {
      throw new Error(`AndroidManifest.xml has no activity ${ACTIVITY_NAME}`);
    }
    activity.$['android:noHistory'] = 'true';
    return modConfig;
  });

export default withoutWidgetActivityHistory;
