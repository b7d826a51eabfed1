import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface Props {
  task: string;
  /** `ongoing` is for a finished path, which has no next session. */
  variant: 'beforeNext' | 'ongoing' | 'past';
}

export function TaskCard({ task, variant }: Props): ReactNode {
  const { t } = useTranslation('paths');
  return (
    <Card>
      <AppText variant="overline" tone="gold">
        {t(`task.${variant}`)}
      </AppText>
      <AppText>{task}</AppText>
    </Card>
  );
}
