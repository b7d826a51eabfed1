import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FACETS } from '../../content/assessment';
import type { FacetScores } from '../../domain/assessment';
import { PATH_ACCENTS } from '../../theme/accents';
import { RADII } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

const BAR_WIDTH = 5;

/** The eight facet scores as small bars, so that results can be compared at a glance. */
export function ScoreThumbnail({ scores }: { scores: FacetScores }): ReactNode {
  const { colors, accents } = useTheme();
  return (
    <View style={styles.bars}>
      {FACETS.map(({ id, pathId }) => {
        const backgroundColor = accents[PATH_ACCENTS[pathId]].fill;
        return (
          <View
            key={id}
            style={[styles.track, { backgroundColor: colors.track }]}
          >
            <View
              style={[
                styles.fill,
                { height: `${scores[id]}%`, backgroundColor },
              ]}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: 2 },
  track: {
    width: BAR_WIDTH,
    height: 40,
    justifyContent: 'flex-end',
    borderRadius: RADII.pill,
  },
  fill: { minHeight: BAR_WIDTH, borderRadius: RADII.pill },
});
