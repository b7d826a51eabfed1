import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface Props {
  hasFailed: boolean;
  onRetry: () => void;
}

const LINE_WIDTHS = ['40%', '65%', '50%'] as const;

/** The hero's body during a read, or after a failed one. */
export function HeroPending({ hasFailed, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (hasFailed) {
    return (
      <>
        <View>
          <AppText role="alert" variant="subheading">
            {t('readFailed.title')}
          </AppText>
          <AppText variant="label" tone="secondary">
            {t('readFailed.message')}
          </AppText>
        </View>
        <Button label={t('tryAgain')} isSmall onPress={onRetry} />
      </>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {LINE_WIDTHS.map(width => (
        <View
          key={width}
          style={[styles.line, { width, backgroundColor: colors.track }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    height: SPACING.md,
    marginVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
