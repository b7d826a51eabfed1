import { useTranslation } from 'react-i18next';

import type { Mood } from '../../domain/moodEntry';

// i18next's key types omit numeric keys.
const NAME_KEYS = {
  1: 'rough',
  2: 'low',
  3: 'okay',
  4: 'good',
  5: 'great',
} as const;

/** Returns `getMoodName`. */
export function useMoodName(): (mood: Mood) => string {
  const { t } = useTranslation('mood');
  return mood => t(`names.${NAME_KEYS[mood]}`);
}
