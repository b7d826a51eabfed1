import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BreathingStatus } from '../../domain/breathing';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import type { Breathing } from './useBreathing';

const ICONS: Record<BreathingStatus, IconName> = {
  ready: 'play',
  running: 'pause',
  paused: 'play',
  finished: 'refresh',
};

/** Starts, pauses, resumes or restarts `breathing`. */
export function BreathingButton({
  breathing,
}: {
  breathing: Breathing;
}): ReactNode {
  const { t } = useTranslation('paths');
  const isCompact = useIsCompact();
  const { status } = breathing;
  return (
    <Button
      label={t(`breathing.control.${status}`)}
      variant={status === 'ready' ? 'primary' : 'secondary'}
      onPress={
        status === 'running' ? breathing.pauseTimer : breathing.startTimer
      }
      {...(!isCompact && { icon: ICONS[status] })}
    />
  );
}
