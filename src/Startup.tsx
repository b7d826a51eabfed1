import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NEWER_DATABASE_ERROR_NAME } from './database/migrate';
import { showRetryToast } from './hooks/toast';
import { SettingsContext } from './hooks/useSettings';
import { AppNavigation } from './navigation/AppNavigation';
import { FailureScreen } from './screens/startup/FailureScreen';
import { combineQueries } from './store/combineQueries';
import { useGetSettingsQuery } from './store/settingsApi';
import { useGetFlagsQuery } from './store/startupApi';
import { ThemeProvider } from './theme/ThemeProvider';

/** Keeps the splash screen until the flags and settings load, which opens the database. */
export function Startup(): ReactNode {
  const { t } = useTranslation();
  const settingsQuery = useGetSettingsQuery();
  const { data, isError, refetch } = combineQueries({
    settings: settingsQuery,
    flags: useGetFlagsQuery(),
  });
  const hasData = data !== undefined;

  useEffect(() => {
    if (hasData || isError) SplashScreen.hide();
  }, [hasData, isError]);

  // A failed refetch must not unmount the screens, which may hold input.
  useEffect(() => {
    if (hasData && isError) showRetryToast(t('readFailed.inline'), refetch);
  }, [hasData, isError, refetch, t]);

  if (data) {
    return (
      <SettingsContext value={data.settings}>
        <ThemeProvider appearance={data.settings.appearance}>
          <AppNavigation flags={data.flags} />
        </ThemeProvider>
      </SettingsContext>
    );
  }
  if (!isError) return null;
  const isNewer = settingsQuery.error?.name === NEWER_DATABASE_ERROR_NAME;
  return (
    <FailureScreen
      cause={isNewer ? 'newerDatabase' : 'openFailed'}
      onRetry={refetch}
    />
  );
}
