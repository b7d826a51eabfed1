import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { DURATIONS, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

interface Props {
  text: string;
  hasInstruction: boolean;
}

const ENTERING_ANIMATION = FadeIn.duration(DURATIONS.medium);

/** Reserves the height of the longest statement, so that the options below stay in one position. */
export function Statement({ text, hasInstruction }: Props): ReactNode {
  const { t } = useTranslation('assessment');
  const isShort = useIsShortScreen();
  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={isShort ? styles.dense : styles.spacious}
    >
      <AppText variant="overline" tone="blue">
        {t('overline')}
      </AppText>
      <AppText role="heading" variant={isShort ? 'heading' : 'title'}>
        {text}
      </AppText>
      {hasInstruction && !isShort && (
        <AppText tone="secondary">{t('instruction')}</AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dense: { minHeight: 104, gap: SPACING.xs },
  spacious: { minHeight: 260, gap: SPACING.md, paddingTop: SPACING.xxl },
});
