import type { ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';

import type { AccentName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

interface Props {
  size: number;
  accent: AccentName;
  children: ReactNode;
}

/** The 48-unit canvas of the glyphs and faces. `currentColor` is the accent's colour. */
export function LineArt({ size, accent, children }: Props): ReactNode {
  const color = useTheme().accents[accent].text;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 48 48"
      color={color}
    >
      <G
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </G>
    </Svg>
  );
}
