import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import type { PathId } from '../../domain/path';
import { FIXED_COLORS } from '../../theme/colors';
import { LANDSCAPES } from './landscapeShapes';

interface Props {
  pathId: PathId;
  /** The part of the 360 × 200 canvas to show. It is cropped to cover the view. */
  viewBox?: string;
  /** Must give the view a size, such as an `aspectRatio`. */
  style: StyleProp<ViewStyle>;
  /** SVG elements drawn on top, such as `Trail`. */
  children?: ReactNode;
}

export function Landscape({
  pathId,
  viewBox = '0 0 360 200',
  style,
  children,
}: Props): ReactNode {
  const { colors, sun, ...shapes } = LANDSCAPES[pathId];
  const id = useId();
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox={viewBox}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={`${id}sky`} x2="0" y2="1">
            <Stop offset="0" stopColor={colors.skyTop} />
            <Stop offset="0.36" stopColor={colors.skyMiddle} />
            <Stop offset="0.66" stopColor={colors.horizon} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop offset="0" stopColor={colors.sunGlow} stopOpacity={0.7} />
            <Stop offset="1" stopColor={colors.sunGlow} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}far`} x2="0" y2="1">
            <Stop offset="0" stopColor={colors.farRidge} />
            <Stop offset="0.9" stopColor={colors.horizon} />
          </LinearGradient>
          <LinearGradient id={`${id}lit`} x2="0" y2="1">
            <Stop offset="0" stopColor={colors.litFace} />
            <Stop offset="1" stopColor={colors.peak} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={190} fill={`url(#${id}sky)`} />
        <Path d={shapes.stars} fill={FIXED_COLORS.onFill} opacity={0.6} />
        <Circle cx={sun.x} cy={sun.y} r={64} fill={`url(#${id}glow)`} />
        <Circle cx={sun.x} cy={sun.y} r={15} fill={colors.sun} />
        <Path d={shapes.farRidge} fill={`url(#${id}far)`} />
        <Path d={shapes.peak} fill={colors.peak} />
        <Path d={shapes.litFace} fill={`url(#${id}lit)`} opacity={0.7} />
        <Path d={shapes.nearRidge} fill={colors.ground} />
        <Path d={shapes.trees} fill={colors.ground} />
        {children}
      </Svg>
    </View>
  );
}
