import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccentName } from '../../theme/colors';
import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';

interface Props {
  icon: IconName;
  accent: AccentName;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** The content of a card that has nothing to show yet. */
export function CardEmptyState({
  icon,
  accent,
  message,
  actionLabel,
  onAction,
}: Props): ReactNode {
  return (
    <View style={styles.stack}>
      <View style={layoutStyles.row}>
        <IconTile icon={icon} accent={accent} />
        <AppText variant="label" tone="secondary" style={layoutStyles.shrink}>
          {message}
        </AppText>
      </View>
      <Button
        label={actionLabel}
        variant="secondary"
        isSmall
        onPress={onAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
});
