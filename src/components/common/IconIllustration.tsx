import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { applyOpacity, type AccentName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  accent: AccentName;
}

/** An icon in concentric circles, for states that have no artwork of their own. */
export function IconIllustration({ icon, accent }: Props): ReactNode {
  const { accents } = useTheme();
  const isShortScreen = useIsShortScreen();
  const ringStyle = [
    styles.ring,
    isShortScreen && styles.thinRing,
    { backgroundColor: applyOpacity(accents[accent].fill, 0.07) },
  ];
  return (
    <View style={ringStyle}>
      <View style={ringStyle}>
        <View style={[ringStyle, styles.center]}>
          <Icon name={icon} size={32} tone={accent} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: SPACING.lg, borderRadius: RADII.pill },
  thinRing: { padding: SPACING.xs },
  center: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
