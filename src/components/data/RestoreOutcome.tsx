import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { AccentName } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconIllustration } from '../common/IconIllustration';

interface Props {
  /** `null` omits the illustration. */
  icon: IconName | null;
  accent: AccentName;
  title: string;
  message: string;
}

/** Fills the free height of the screen. `title` is announced when it appears. */
export function RestoreOutcome({
  icon,
  accent,
  title,
  message,
}: Props): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.container}>
      {icon && <IconIllustration icon={icon} accent={accent} />}
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText tone="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 330 },
});
