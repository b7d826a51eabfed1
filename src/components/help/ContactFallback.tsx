import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { ContactMethod } from '../../domain/helpRegion';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

interface Props {
  method: ContactMethod;
  phoneNumber: string;
}

/** The number to use by hand. It is not styled as an error, because iOS also reports a cancelled call as failed. */
export function ContactFallback({ method, phoneNumber }: Props): ReactNode {
  const { t } = useTranslation('help');
  const { colors } = useTheme();
  const message = t(`contactFailed.${method}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${message} ${phoneNumber}`);
  }, [message, phoneNumber]);

  return (
    <View style={[styles.panel, { backgroundColor: colors.input }]}>
      <AppText variant="label" tone="secondary" isCentered>
        {message}
      </AppText>
      <AppText variant="statistic" selectable isCentered>
        {phoneNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, gap: SPACING.xs, borderRadius: RADII.field },
});
