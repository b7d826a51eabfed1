import * as SplashScreen from 'expo-splash-screen';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';

import { BaseProviders } from './BaseProviders';
import { ServicesContext } from './hooks/useServices';
import { FailureScreen } from './screens/startup/FailureScreen';
import type { Services } from './services/types';
import { Startup } from './Startup';
import { createStore } from './store/store';

// Must run before the first render, or the splash screen is already hidden.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createStore(services));
  return (
    <BaseProviders>
      <ErrorBoundary
        onError={() => SplashScreen.hide()}
        fallbackRender={({ resetErrorBoundary }) => (
          <FailureScreen cause="renderError" onRetry={resetErrorBoundary} />
        )}
      >
        <ServicesContext value={services}>
          <Provider store={store}>
            <Startup />
          </Provider>
        </ServicesContext>
      </ErrorBoundary>
    </BaseProviders>
  );
}
