import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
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
  // On a short screen the instructions follow the timer, which must stay in view.
  const isShortScreen = useIsShortScreen();
  const instructionsText = (
    <AppText
      variant={isShortScreen ? 'label' : 'body'}
      tone="secondary"
      isCentered
    >
      {instructions}
    </AppText>
  );
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="overline" tone="teal" isCentered>
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant={isShortScreen ? 'heading' : 'title'}
          isCentered
        >
          {title}
        </AppText>
        {!isShortScreen && instructionsText}
      </View>
      <BreathingTimer seconds={seconds} breathing={breathing} />
      {isShortScreen && instructionsText}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
});
