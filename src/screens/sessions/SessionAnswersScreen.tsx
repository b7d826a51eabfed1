import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { TextButton } from '../../components/common/TextButton';
import { TitleHeader } from '../../components/common/TitleHeader';
import { CompletionCard } from '../../components/sessions/CompletionCard';
import { TaskCard } from '../../components/sessions/TaskCard';
import { getPath, getSession } from '../../content/paths';
import { showToast } from '../../hooks/toast';
import type { StackScreenProps } from '../../navigation/routes';
import {
  useClearSessionAnswersMutation,
  useListCompletionsInfiniteQuery,
  useListStartedSessionIdsQuery,
} from '../../store/sessionsApi';
import { PATH_ACCENTS } from '../../theme/accents';
import { layoutStyles } from '../../theme/layout';

export function SessionAnswersScreen({
  navigation,
  route,
}: StackScreenProps<'SessionAnswers'>): ReactNode {
  const { sessionId } = route.params;
  const { t } = useTranslation('paths');
  const session = getSession(sessionId);
  const query = useListCompletionsInfiniteQuery(sessionId);
  const isStarted = useListStartedSessionIdsQuery().data?.includes(sessionId);
  const [clearSessionAnswers] = useClearSessionAnswersMutation();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const hasAnswers = query.data?.pages
    .flatMap(page => page.items)
    .some(({ answers }) => Object.keys(answers).length > 0);
  const overline = t('answers.overline', {
    pathTitle: getPath(session.pathId).shortTitle,
    order: session.order,
  });

  async function clearAnswers(): Promise<void> {
    await clearSessionAnswers(sessionId).unwrap();
    showToast(t('answers.cleared'));
  }

  return (
    <Screen
      accent={PATH_ACCENTS[session.pathId]}
      header={<NavigationHeader />}
      footer={
        <Button
          label={t(isStarted ? 'answers.continue' : 'answers.repeat')}
          onPress={() => navigation.navigate('SessionPlayer', { sessionId })}
        />
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <TitleHeader overline={overline} title={session.title} />
            <TaskCard task={session.task} variant="past" />
            <View style={layoutStyles.spacedRow}>
              <AppText role="heading" variant="subheading">
                {t('answers.title')}
              </AppText>
              {hasAnswers && (
                <TextButton
                  label={t('answers.clear')}
                  icon="trash-outline"
                  accent="red"
                  onPress={() => setIsConfirmingClear(true)}
                />
              )}
            </View>
          </>
        }
        renderItem={completion => (
          <CompletionCard session={session} completion={completion} />
        )}
        emptyState={null}
      />
      {isConfirmingClear && (
        <ConfirmSheet
          title={t('answers.clearTitle')}
          message={t('answers.clearMessage')}
          confirmLabel={t('answers.clearConfirm')}
          onConfirm={clearAnswers}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}
