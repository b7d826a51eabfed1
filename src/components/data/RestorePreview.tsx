import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { ExportContent } from '../../domain/exportFormat';
import { useDateLabels } from '../../hooks/useDateLabels';
import { TitleHeader } from '../common/TitleHeader';
import { FileCard } from './FileCard';
import { RecordCounts } from './RecordCounts';

interface Props {
  fileName: string;
  content: ExportContent;
}

export function RestorePreview({ fileName, content }: Props): ReactNode {
  const { t } = useTranslation('data');
  const { localiseTimestamp, formatCalendarDate, formatTime } = useDateLabels();
  const { date, time } = localiseTimestamp(content.exportedAt);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('preview.overline'));
  }, [content, t]);

  return (
    <>
      <TitleHeader
        overline={t('preview.overline')}
        title={t('preview.title')}
      />
      <FileCard
        fileName={fileName}
        caption={t('preview.exportedAt', {
          date: formatCalendarDate(date, 'dayMonth'),
          time: formatTime(time),
        })}
      />
      <RecordCounts records={content} />
    </>
  );
}
