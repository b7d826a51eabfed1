import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';

// Skia reads CanvasKit when it is imported, so the host is prepared before `App` loads.
const DevApp = lazy(async () => {
  const host =
    Platform.OS === 'web'
      ? await import('./browser/prepareHost')
      : await import('./expoGo/prepareHost');
  const services = await host.prepareHost();
  const { App } = await import('../src/App');
  return { default: () => <App services={services} /> };
});

function DevRoot(): ReactNode {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
