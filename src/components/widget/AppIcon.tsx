import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FIXED_COLORS } from '../../theme/colors';

const SKY_COLORS = ['#1A4FC4', '#6AA5FF', '#FBE0B0'] as const;

/** The artwork of `assets/source/icon.svg`. */
export function AppIcon({ style }: Pick<ViewProps, 'style'>): ReactNode {
  return (
    <LinearGradient colors={SKY_COLORS} locations={[0, 0.4, 0.8]} style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 1024 1024">
        <Path
          d="M0 900l236-330 62 8 222-368 230 360 52-8 222 330v132H0z"
          fill="#0B1A42"
        />
        <Path d="M0 900l236-330 62 8 222-368-24 814H0z" fill="#17327A" />
        <Path
          d="M360 860l290-140-220-130 150-120-60-110"
          fill="none"
          stroke={FIXED_COLORS.trail}
          strokeWidth={52}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </LinearGradient>
  );
}
