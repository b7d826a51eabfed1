import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { BreathingTimer } from './BreathingTimer';
import type { Breathing } from './useBreathing';

interface Props {
  overline: string;
  title: string;
  instructions: string;
  seconds: number;
  breathing: Breathing;
}

export function BreathingExercise({
  overline,
  title,
  instructions,
  seconds,
  breathing,
}: Props): ReactNode {
  const isCompact = useIsCompact();
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="overline" tone="teal" isCentered>
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          isCentered
        >
          {title}
        </AppText>
        <AppText
          variant={isCompact ? 'label' : 'body'}
          tone="secondary"
          isCentered
        >
          {instructions}
        </AppText>
      </View>
      <BreathingTimer seconds={seconds} breathing={breathing} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
});
