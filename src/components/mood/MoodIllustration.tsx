import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildCurvePath } from '../../domain/moodChart';
import { RADII } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { MoodFace } from '../art/MoodFace';

const WIDTH = 240;
const HEIGHT = 116;
const FACE_SIZE = 44;

const FACES = [
  { mood: 2, x: 22, y: 94 },
  { mood: 4, x: 87, y: 40 },
  { mood: 3, x: 153, y: 80 },
  { mood: 5, x: 218, y: 22 },
] as const;

/** Faces on a dotted curve, in place of a chart that has no data. */
export function MoodIllustration(): ReactNode {
  const { colors, accents } = useTheme();
  return (
    <View>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={buildCurvePath(FACES)}
          fill="none"
          stroke={accents.blue.fill}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 7"
        />
      </Svg>
      {FACES.map(({ mood, x, y }) => (
        <View
          key={mood}
          style={[
            styles.face,
            {
              left: x - FACE_SIZE / 2,
              top: y - FACE_SIZE / 2,
              backgroundColor: colors.card,
            },
          ]}
        >
          <MoodFace mood={mood} size={FACE_SIZE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', borderRadius: RADII.pill },
});
