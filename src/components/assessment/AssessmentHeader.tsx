import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { NavigationHeader } from '../common/NavigationHeader';
import { ProgressBar } from '../common/ProgressBar';

interface Props {
  itemIndex: number;
  itemCount: number;
  onBack: () => void;
  onClose: () => void;
}

export function AssessmentHeader({
  itemIndex,
  itemCount,
  onBack,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const position = itemIndex + 1;
  return (
    <NavigationHeader onDismiss={onBack}>
      <ProgressBar fraction={position / itemCount} accent="blue" />
      <AppText variant="label" tone="secondary">
        {t('position', { position, total: itemCount })}
      </AppText>
      <IconButton icon="close" label={t('close')} onPress={onClose} />
    </NavigationHeader>
  );
}
