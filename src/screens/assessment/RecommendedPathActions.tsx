import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { DoubleTapGuard } from '../../components/common/DoubleTapGuard';
import { InlineError } from '../../components/common/InlineError';
import { getPath } from '../../content/paths';
import type { PathId } from '../../domain/path';
import {
  isPathFinished,
  type CompletedSessions,
} from '../../domain/pathProgress';
import { useAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import type { StackScreenProps } from '../../navigation/routes';
import { useUpdateSettingsMutation } from '../../store/settingsApi';

interface Props {
  pathId: PathId;
  completedSessions: CompletedSessions;
}

export function RecommendedPathActions({
  pathId,
  completedSessions,
}: Props): ReactNode {
  const { t } = useTranslation(['assessment', 'common']);
  const navigation = useNavigation<StackScreenProps<'Results'>['navigation']>();
  const isActive = useSettings().activePathId === pathId;
  const [updateSettings] = useUpdateSettingsMutation();

  function openPathDetail(): void {
    // Reuses the Path Detail that began a retake. Without one, it replaces Results.
    navigation.popTo('PathDetail', { pathId });
  }

  const start = useAction(async () => {
    await updateSettings({ activePathId: pathId }).unwrap();
    openPathDetail();
  });

  if (isPathFinished(getPath(pathId), completedSessions)) {
    return (
      <DoubleTapGuard actionKey="revisit">
        <AppText variant="labelSemibold" tone="green" isCentered>
          {t('results.pathFinished')}
        </AppText>
        <ButtonRow>
          <Button
            label={t('results.newPath')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Paths' })}
          />
          <Button
            label={t('results.revisitPath')}
            variant="secondary"
            onPress={openPathDetail}
          />
        </ButtonRow>
      </DoubleTapGuard>
    );
  }
  return (
    <DoubleTapGuard actionKey="start">
      {start.hasFailed && (
        <InlineError
          message={t('common:changeFailed')}
          onRetry={start.retryTask}
        />
      )}
      <Button
        label={t(isActive ? 'results.continuePath' : 'results.startPath')}
        onPress={start.runTask}
      />
    </DoubleTapGuard>
  );
}
