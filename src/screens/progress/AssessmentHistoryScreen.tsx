import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { PendingScreen } from '../../components/common/PendingScreen';
import { Screen } from '../../components/common/Screen';
import { AssessmentRow } from '../../components/progress/AssessmentRow';
import type { StackScreenProps } from '../../navigation/routes';
import { useListAssessmentResultsQuery } from '../../store/assessmentApi';
import { layoutStyles, SPACING } from '../../theme/layout';

/** Has no empty state: it opens only when Progress has more results than it shows. */
export function AssessmentHistoryScreen({
  navigation,
}: StackScreenProps<'AssessmentHistory'>): ReactNode {
  const { t } = useTranslation('progress');
  const query = useListAssessmentResultsQuery();

  if (query.isError || !query.data) return <PendingScreen query={query} />;
  return (
    <Screen
      header={<NavigationHeader title={t('assessments.title')} />}
      footer={
        <Button
          label={t('assessments.retake')}
          onPress={() => navigation.navigate('Assessment')}
        />
      }
    >
      <FlatList
        data={query.data}
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <AssessmentRow
              result={item}
              onOpen={resultId => navigation.navigate('Results', { resultId })}
            />
          </Card>
        )}
        contentContainerStyle={[layoutStyles.column, styles.content]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: SPACING.xl },
  card: { paddingVertical: SPACING.xs },
});
