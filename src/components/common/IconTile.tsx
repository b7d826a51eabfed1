import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccentName } from '../../theme/colors';
import { RADII, SIZES } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  accent: AccentName;
}

export function IconTile({ icon, accent }: Props): ReactNode {
  const { accents } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: accents[accent].tint }]}>
      <Icon name={icon} size={22} tone={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
