import { createContext, use } from 'react';

import { THEMES, type ColorScheme, type Theme } from './colors';

/** Provide `dark` again around a screen that is drawn on a night landscape. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}
