import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrivateContent } from '../../components/lock/PrivateContent';
import { layoutStyles } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { LockOverlay } from './LockOverlay';
import { useLock } from './useLock';

/** Shows the lock above `children`, which stay mounted. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { state, unlockApp } = useLock();
  return (
    <View style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      <PrivateContent
        isHidden={state.status !== 'unlocked'}
        isFocusBlocked={state.status === 'locked'}
      >
        {children}
      </PrivateContent>
      {state.status === 'locked' && (
        <View style={StyleSheet.absoluteFill}>
          <LockOverlay shouldPrompt={state.shouldPrompt} onUnlock={unlockApp} />
        </View>
      )}
    </View>
  );
}
