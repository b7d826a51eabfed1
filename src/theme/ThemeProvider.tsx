import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '../domain/settings';
import { ColorSchemeContext } from './useTheme';

interface Props {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>
  );
}
