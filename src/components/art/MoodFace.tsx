import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Mood } from '../../domain/moodEntry';
import { MOOD_ACCENTS } from '../../theme/accents';
import { LineArt } from './LineArt';

const MOUTHS: Record<Mood, string> = {
  1: 'M16 34q8-9 16 0',
  2: 'M17 32q7-4.5 14 0',
  3: 'M17 31h14',
  4: 'M16.5 29q7.5 6.5 15 0',
  5: 'M15 27.5h18q-1.5 8.5-9 8.5t-9-8.5z',
};

interface Props {
  mood: Mood;
  size: number;
}

export function MoodFace({ mood, size }: Props): ReactNode {
  return (
    <LineArt size={size} accent={MOOD_ACCENTS[mood]}>
      <Circle
        cx={24}
        cy={24}
        r={24}
        fill="currentColor"
        stroke="none"
        opacity={0.16}
      />
      <Path d="M17.5 18v3M30.5 18v3" strokeWidth={3} />
      <Path d={MOUTHS[mood]} />
    </LineArt>
  );
}
