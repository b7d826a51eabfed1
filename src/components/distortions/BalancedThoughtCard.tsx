import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BalancedThoughtListItem } from '../../domain/distortion';
import { useDateLabels } from '../../hooks/useDateLabels';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface Props {
  thought: BalancedThoughtListItem;
  onOpen: (recordId: string) => void;
}

export const BalancedThoughtCard = memo(function BalancedThoughtCard({
  thought,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation(['distortions', 'common']);
  const { formatRelativeDate } = useDateLabels();
  return (
    <Card onPress={() => onOpen(thought.id)}>
      <AppText variant="quoteSmall">
        {t('common:quoted', { text: thought.excerpt })}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {t('usage.caption', { date: formatRelativeDate(thought.localDate) })}
      </AppText>
    </Card>
  );
});
