import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { InlineError } from '../../components/common/InlineError';
import { Screen } from '../../components/common/Screen';
import { StepHeader } from '../../components/common/StepHeader';
import { QuestionView } from '../../components/practice/QuestionView';
import type {
  PracticeAnswer,
  PracticeAnswerId,
} from '../../domain/practiceAttempt';
import type { PracticeQuestion } from '../../domain/practiceRound';
import { summariseRound } from '../../domain/practiceSummary';
import { useAction } from '../../hooks/useAction';
import { useHaptics } from '../../hooks/useHaptics';
import { useSavePracticeAnswersMutation } from '../../store/practiceApi';
import { PracticeSummary } from './PracticeSummary';

interface Props {
  questions: readonly PracticeQuestion[];
  onRestart: () => void;
}

export function PracticeRound({ questions, onRestart }: Props): ReactNode {
  const { t } = useTranslation('practice');
  const playHaptic = useHaptics();
  const [saveAnswers] = useSavePracticeAnswersMutation();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<PracticeAnswer[]>([]);

  // Each save includes the earlier answers, which retries any that failed to save.
  const saving = useAction((roundAnswers: PracticeAnswer[]) => {
    setAnswers(roundAnswers);
    return saveAnswers(roundAnswers).unwrap();
  });

  function submitAnswer(
    { id: itemId, correctAnswerId }: PracticeQuestion,
    answerId: PracticeAnswerId
  ): void {
    const isCorrect = answerId === correctAnswerId;
    const answer = { id: randomUUID(), itemId, answerId, isCorrect };
    playHaptic(isCorrect ? 'success' : 'selection');
    void saving.runTask([...answers, answer]);
  }

  const question = questions[questionIndex];
  const chosenId = answers[questionIndex]?.answerId;
  const saveError = saving.hasFailed && (
    <InlineError message={t('saveFailed')} onRetry={saving.retryTask} />
  );

  if (!question) {
    return (
      <PracticeSummary
        summary={summariseRound(questions, answers)}
        saveError={saveError}
        onRestart={onRestart}
      />
    );
  }
  return (
    <Screen
      header={
        <StepHeader
          stepIndex={questionIndex}
          stepCount={questions.length}
          accent="blue"
        />
      }
      footer={
        <>
          {saveError}
          <Button
            label={t(question === questions.at(-1) ? 'finish' : 'next')}
            isDisabled={chosenId === undefined || saving.isRunning}
            onPress={() => setQuestionIndex(questionIndex + 1)}
          />
        </>
      }
    >
      <QuestionView
        key={question.id}
        question={question}
        answerId={chosenId}
        onAnswer={answerId => submitAnswer(question, answerId)}
      />
    </Screen>
  );
}
