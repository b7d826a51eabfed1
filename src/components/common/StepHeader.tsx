import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccentName } from '../../theme/colors';
import { AppText } from './AppText';
import { NavigationHeader } from './NavigationHeader';
import { SegmentedBar } from './ProgressBar';

interface Props {
  stepIndex: number;
  stepCount: number;
  accent: AccentName;
}

/** A close button and the position within a sequence of steps. */
export function StepHeader({ stepIndex, stepCount, accent }: Props): ReactNode {
  const { t } = useTranslation();
  const filledFlags = Array.from(
    { length: stepCount },
    (_, index) => index <= stepIndex
  );
  return (
    <NavigationHeader dismissIcon="close">
      <SegmentedBar filledFlags={filledFlags} accent={accent} />
      <AppText variant="label" tone="secondary">
        {t('position', { position: stepIndex + 1, total: stepCount })}
      </AppText>
    </NavigationHeader>
  );
}
