import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SheetProvider } from '../components/common/SheetProvider';
import { ToastHost } from '../components/common/ToastHost';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { LockGate } from '../screens/lock/LockGate';
import type { Flags } from '../services/types';
import { useTheme } from '../theme/useTheme';
import { LINKING } from './linking';
import { StackNavigator } from './StackNavigator';

/** The running app: screens, then sheets, toasts and the lock above them. */
export function AppNavigation({ flags }: { flags: Flags }): ReactNode {
  const { colors, colorScheme } = useTheme();
  useAppLifecycle();

  return (
    <NavigationContainer
      linking={LINKING}
      theme={{
        ...DefaultTheme,
        dark: colorScheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <LockGate>
        <SheetProvider>
          <StackNavigator flags={flags} />
        </SheetProvider>
        <ToastHost />
      </LockGate>
    </NavigationContainer>
  );
}
