import { createContext, use } from 'react';

import type { Settings } from '../domain/settings';

export const SettingsContext = createContext<Settings | null>(null);

/** Settings load at startup, so screens read them with no loading state. */
export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (!settings) throw new Error('useSettings requires SettingsContext');
  return settings;
}
