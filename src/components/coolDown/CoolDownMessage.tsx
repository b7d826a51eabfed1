import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DURATIONS, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { IconIllustration } from '../common/IconIllustration';

/** Introduces the choice that follows the breathing. It is announced when it appears. */
export function CoolDownMessage(): ReactNode {
  const { t } = useTranslation('coolDown');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('choice.title'));
  }, [t]);

  return (
    <Animated.View
      entering={FadeIn.duration(DURATIONS.long)}
      style={styles.container}
    >
      <IconIllustration icon="leaf" accent="teal" />
      <AppText role="heading" variant="heading" isCentered>
        {t('choice.title')}
      </AppText>
      <AppText tone="secondary" isCentered style={styles.message}>
        {t('choice.message')}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  message: { maxWidth: 330 },
});
