import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { IconTile } from '../../components/common/IconTile';
import { ReframeIllustration } from '../../components/thoughts/ReframeIllustration';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useListUnsavedThoughtRecordsQuery } from '../../store/thoughtRecordsApi';

/** Renders nothing below an editor draft, where its example would read as another record. */
export function NoRecordsState(): ReactNode {
  const { t } = useTranslation('thoughts');
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { data: drafts } = useListUnsavedThoughtRecordsQuery();
  if (drafts?.length !== 0) return null;
  return (
    <EmptyState
      // The full illustration would push the action out of a compact screen.
      illustration={
        isCompact ? (
          <IconTile icon="bulb-outline" accent="blue" />
        ) : (
          <ReframeIllustration />
        )
      }
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('empty.action')}
      onAction={() => navigation.navigate('ThoughtRecordEditor')}
    />
  );
}
