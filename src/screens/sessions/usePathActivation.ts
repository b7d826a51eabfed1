import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getPath } from '../../content/paths';
import type { PathId } from '../../domain/path';
import { shouldActivatePath } from '../../domain/pathProgress';
import { showRetryToast } from '../../hooks/toast';
import { useSettings } from '../../hooks/useSettings';
import { useGetCompletedSessionsQuery } from '../../store/sessionsApi';
import { useUpdateSettingsMutation } from '../../store/settingsApi';

/** Activates `pathId` if Home would otherwise have no next session to offer. */
export function usePathActivation(pathId: PathId): void {
  const { t } = useTranslation('paths');
  const { activePathId } = useSettings();
  const { data: completedSessions } = useGetCompletedSessionsQuery();
  const [updateSettings] = useUpdateSettingsMutation();
  const shouldActivate =
    completedSessions !== undefined &&
    shouldActivatePath(
      getPath(pathId),
      activePathId && getPath(activePathId),
      completedSessions
    );

  async function activatePath(): Promise<void> {
    const { error } = await updateSettings({ activePathId: pathId });
    if (error) showRetryToast(t('detail.activationFailed'), activatePath);
  }

  const handleActivation = useEffectEvent(activatePath);
  useEffect(() => {
    if (shouldActivate) void handleActivation();
  }, [shouldActivate]);
}
