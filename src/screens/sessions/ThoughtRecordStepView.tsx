import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineError } from '../../components/common/InlineError';
import { StepText } from '../../components/sessions/StepText';
import { ThoughtRecordStepCard } from '../../components/sessions/ThoughtRecordStepCard';
import type { ThoughtRecordStep } from '../../domain/path';
import { useGetThoughtRecordQuery } from '../../store/thoughtRecordsApi';
import type { AccentName } from '../../theme/colors';

interface Props {
  step: ThoughtRecordStep;
  /** The id that the step's record has once it is saved. */
  recordId: string;
  accent: AccentName;
}

export function ThoughtRecordStepView({
  step,
  recordId,
  accent,
}: Props): ReactNode {
  const { t } = useTranslation(['paths', 'common']);
  const navigation = useNavigation();
  const query = useGetThoughtRecordQuery(recordId);

  function openEditor(): void {
    navigation.navigate('ThoughtRecordEditor', {
      recordId,
      distortionId: step.distortionId,
      isSessionStep: true,
    });
  }

  return (
    <>
      <StepText
        overline={t('thoughtRecord.overline')}
        title={step.title}
        body={step.body}
        accent={accent}
      />
      {query.isError ? (
        <InlineError
          message={t('common:readFailed.inline')}
          onRetry={query.refetch}
        />
      ) : (
        <ThoughtRecordStepCard
          record={query.data ?? null}
          onOpenEditor={openEditor}
        />
      )}
    </>
  );
}
