import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';

interface Props {
  message: string;
  link?: { label: string; onPress: () => void };
}

/** Explains why the switch above it stays off. It is announced when it appears. */
export function SettingNotice({ message, link }: Props): ReactNode {
  const { colors } = useTheme();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.notice, { backgroundColor: colors.input }]}>
      <AppText role="alert" variant="label" tone="gold">
        {message}
      </AppText>
      {link && <TextButton {...link} icon="open-outline" style={styles.link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
  },
  // The touch target extends into the padding of the notice.
  link: {
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
    paddingVertical: SPACING.md,
  },
});
