import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import type { PracticeAnswerId } from '../../domain/practiceAttempt';
import type { PracticeQuestion } from '../../domain/practiceRound';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { DISTORTION_ACCENTS } from '../../theme/accents';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { MarkedThought } from '../distortions/MarkedThought';
import { AnswerFeedback } from './AnswerFeedback';
import { AnswerOption } from './AnswerOption';

interface Props {
  question: PracticeQuestion;
  answerId: PracticeAnswerId | undefined;
  onAnswer: (answerId: PracticeAnswerId) => void;
}

export function QuestionView({
  question,
  answerId,
  onAnswer,
}: Props): ReactNode {
  const { t } = useTranslation('practice');
  const isMotionReduced = useReducedMotion();
  const isShortScreen = useIsShortScreen();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { situation, thought, optionIds, correctAnswerId } = question;

  // A fair thought has no marked words, so an early highlight would reveal the answer.
  const markAccent =
    answerId && correctAnswerId !== 'undistorted'
      ? DISTORTION_ACCENTS[correctAnswerId]
      : null;

  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      y: nativeEvent.layout.y,
      animated: !isMotionReduced,
    });
  }

  return (
    <ScreenScrollView ref={scrollRef}>
      <View style={[styles.prompt, !isShortScreen && styles.padded]}>
        <AppText tone="secondary">{situation}</AppText>
        <MarkedThought
          thought={thought}
          accent={markAccent}
          variant={isShortScreen ? 'quoteMedium' : 'quoteLarge'}
        />
      </View>
      <View role="radiogroup" aria-label={t('question')} style={styles.options}>
        {optionIds.map(optionId => (
          <AnswerOption
            key={optionId}
            optionId={optionId}
            correctAnswerId={correctAnswerId}
            answerId={answerId}
            onPress={() => onAnswer(optionId)}
          />
        ))}
      </View>
      {answerId ? (
        <View onLayout={scrollToFeedback}>
          <AnswerFeedback question={question} answerId={answerId} />
        </View>
      ) : (
        <AppText variant="label" tone="secondary" isCentered>
          {t('instruction')}
        </AppText>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.sm },
  padded: { paddingVertical: SPACING.sm },
  options: { gap: SPACING.sm },
});
