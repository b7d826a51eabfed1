import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { AccentName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

const RECORD_ACCENTS: readonly AccentName[] = [
  'gold',
  'blue',
  'teal',
  'violet',
];
const RECORD_HEIGHT = 24;

function RecordRows({ rowCount }: { rowCount: number }): ReactNode {
  const { colors, accents } = useTheme();
  return RECORD_ACCENTS.slice(0, rowCount).map((accent, index) => (
    <G key={accent} transform={`translate(0 ${index * RECORD_HEIGHT})`}>
      <Rect width={16} height={16} rx={5} fill={accents[accent].fill} />
      <Rect x={22} y={1} width={40} height={5} rx={2.5} fill={colors.track} />
      <Rect x={22} y={10} width={26} height={5} rx={2.5} fill={colors.track} />
    </G>
  ));
}

/** A file, a dotted arrow and a phone. */
export function RestoreIllustration(): ReactNode {
  const { colors, accents } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={280} height={190} viewBox="0 0 280 190">
        <Circle
          cx={140}
          cy={95}
          r={92}
          fill={accents.blue.fill}
          opacity={0.07}
        />
        <Circle
          cx={140}
          cy={95}
          r={64}
          fill={accents.blue.fill}
          opacity={0.07}
        />
        <G transform="translate(10 50) rotate(-7)">
          <Path
            d="M14 0H62L88 26V98Q88 112 74 112H14Q0 112 0 98V14Q0 0 14 0ZM62 0V16Q62 26 72 26H88Z"
            fill={colors.card}
            stroke={colors.textSecondary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <G transform="translate(13 35)">
            <RecordRows rowCount={3} />
          </G>
        </G>
        <G
          fill="none"
          stroke={accents.blue.text}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M117 95H156" strokeDasharray="0.1 9" />
          <Path d="M156 86L165 95L156 104" />
        </G>
        <G transform="translate(180 17)">
          <Rect
            width={88}
            height={156}
            rx={20}
            fill={colors.card}
            stroke={accents.blue.text}
            strokeWidth={3}
          />
          <Rect
            x={31}
            y={10}
            width={26}
            height={6}
            rx={3}
            fill={colors.track}
          />
          <G transform="translate(13 36)">
            <RecordRows rowCount={4} />
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    maxHeight: 360,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
