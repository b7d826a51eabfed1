import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { Provider } from 'react-redux';

import { BaseProviders } from '../BaseProviders';
import {
  ScreenFrame,
  type ScreenFrameProps,
} from '../components/common/ScreenFrame';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { SettingsContext } from '../hooks/useSettings';
import { requestLock } from '../screens/lock/lockRequests';
import { useCloseOnce } from '../screens/widget/useCloseOnce';
import { WidgetOpacityEditor } from '../screens/widget/WidgetOpacityEditor';
import type { Services } from '../services/types';
import { useGetSettingsQuery } from '../store/settingsApi';
import { createStore } from '../store/store';
import { ThemeProvider } from '../theme/ThemeProvider';
import { useTheme } from '../theme/useTheme';

interface Props extends Pick<WidgetConfigurationScreenProps, 'setResult'> {
  services: Services;
}

/**
 * The React root of Android's configuration activity. It shares `services` with
 * `App`, which may never have mounted, and it opens without the lock.
 */
export function WidgetConfigurationRoot({
  services,
  setResult,
}: Props): ReactNode {
  const [store] = useState(() => createStore(services));
  const closeActivity = useCloseOnce(isSaved =>
    setResult(isSaved ? 'ok' : 'cancel')
  );

  // Both roots share one BackHandler, so Back would otherwise pop the running app's screens.
  useAndroidBack(() => closeActivity(false));

  // They also share AppState, so the app takes this activity's `active` event for its own return.
  useEffect(() => requestLock(), []);

  return (
    <BaseProviders>
      <Provider store={store}>
        <OptionalSettingsProvider>
          <WidgetOpacityEditor Frame={ActivityFrame} onClose={closeActivity} />
        </OptionalSettingsProvider>
      </Provider>
    </BaseProviders>
  );
}

/** Only appearance and haptics depend on the settings here, so a failed read blocks nothing. */
function OptionalSettingsProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { data: settings = null, isLoading } = useGetSettingsQuery();
  if (isLoading) return null;
  return (
    <SettingsContext value={settings}>
      <ThemeProvider appearance={settings?.appearance ?? 'system'}>
        {children}
      </ThemeProvider>
    </SettingsContext>
  );
}

function ActivityFrame(frameProps: ScreenFrameProps): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ScreenFrame {...frameProps} />
    </>
  );
}
