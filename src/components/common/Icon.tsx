import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme } from '../../theme/useTheme';
import { getToneColor, type Tone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 20, tone = 'primary' }: Props): ReactNode {
  const color = getToneColor(useTheme(), tone);
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
