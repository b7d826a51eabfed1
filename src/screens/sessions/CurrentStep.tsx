import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BreathingExercise } from '../../components/sessions/BreathingExercise';
import { PromptStepView } from '../../components/sessions/PromptStepView';
import { TextStepView } from '../../components/sessions/TextStepView';
import { SESSIONS } from '../../content/paths';
import type { Session } from '../../domain/path';
import { listEarlierAnswers } from '../../domain/sessionAnswers';
import type { AnswersBySessionId } from '../../domain/sessionRecords';
import { PATH_ACCENTS } from '../../theme/accents';
import { ThoughtRecordStepView } from './ThoughtRecordStepView';
import type { Player } from './useSessionPlayer';

interface Props {
  session: Session;
  player: Player;
  storedAnswers: AnswersBySessionId;
  thoughtRecordId: string;
}

export function CurrentStep({
  session,
  player: { step, answers, breathing, changeAnswer },
  storedAnswers,
  thoughtRecordId,
}: Props): ReactNode {
  const { t } = useTranslation('paths');
  const navigation = useNavigation();
  const accent = PATH_ACCENTS[session.pathId];

  switch (step.type) {
    case 'text':
      return (
        <TextStepView
          step={step}
          sessionTitle={session.title}
          accent={accent}
          onOpenHelp={() => navigation.navigate('Help')}
        />
      );
    case 'prompt':
      return (
        <PromptStepView
          step={step}
          initialAnswer={answers[step.id] ?? ''}
          earlierAnswers={listEarlierAnswers(step, {
            sessions: SESSIONS,
            currentSessionId: session.id,
            currentAnswers: answers,
            storedAnswers,
          })}
          accent={accent}
          onChange={changeAnswer}
        />
      );
    case 'breathing':
      return (
        <BreathingExercise
          overline={t('breathing.overline')}
          title={step.title}
          instructions={step.body}
          seconds={step.seconds}
          breathing={breathing}
        />
      );
    case 'thoughtRecord':
      return (
        <ThoughtRecordStepView
          step={step}
          recordId={thoughtRecordId}
          accent={accent}
        />
      );
  }
}
