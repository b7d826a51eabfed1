import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_EXPORT_MEGABYTES } from '../../domain/exportFormat';
import type { Refusal } from '../../domain/restoreParser';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { FileCard } from './FileCard';
import { InvalidValueDetails } from './InvalidValueDetails';
import { RestoreOutcome } from './RestoreOutcome';

interface Props {
  fileName: string;
  refusal: Refusal;
}

export function RestoreRefusal({ fileName, refusal }: Props): ReactNode {
  const { t } = useTranslation('data');
  const isShortScreen = useIsShortScreen();
  const hasDetails = refusal.cause === 'invalidValue';
  return (
    <>
      <RestoreOutcome
        icon={isShortScreen && hasDetails ? null : 'alert-circle'}
        accent="red"
        title={t(`refusal.${refusal.cause}.title`)}
        message={t(`refusal.${refusal.cause}.message`, {
          maxMegabytes: MAX_EXPORT_MEGABYTES,
        })}
      />
      <FileCard fileName={fileName} caption={t('refusal.unchanged')}>
        {hasDetails && <InvalidValueDetails invalidValue={refusal} />}
      </FileCard>
    </>
  );
}
