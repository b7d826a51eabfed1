import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionStatus } from '../../domain/pathProgress';
import type { AccentName } from '../../theme/colors';
import { RADII } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface Props {
  order: number;
  status: SessionStatus;
  accent: AccentName;
}

/** A session's number, or a tick once it is completed. */
export function SessionBadge({ order, status, accent }: Props): ReactNode {
  const { colors, accents } = useTheme();

  if (status === 'completed') {
    return (
      <View style={[styles.badge, { backgroundColor: accents.green.tint }]}>
        <Icon name="checkmark" tone="green" />
      </View>
    );
  }

  const isNext = status === 'next';
  const backgroundColor = isNext ? accents[accent].text : colors.input;
  return (
    <View testID="fixed-size-text" style={[styles.badge, { backgroundColor }]}>
      <AppText
        variant="bodySemibold"
        allowFontScaling={false}
        style={isNext && { color: colors.card }}
      >
        {order}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
