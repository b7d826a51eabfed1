import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { NavigationHeader } from '../../components/common/NavigationHeader';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useTheme } from '../../theme/useTheme';
import { HelpContent } from '../help/HelpContent';

/** Help while the app is locked. It offers no way to change a setting. */
export function LockHelpScreen({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <ScreenFrame
      header={<NavigationHeader dismissIcon="close" onDismiss={onClose} />}
    >
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <HelpContent />
    </ScreenFrame>
  );
}
