import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { Icon } from '../../components/common/Icon';
import { InlineError } from '../../components/common/InlineError';
import type { PathId } from '../../domain/path';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useHaptics } from '../../hooks/useHaptics';
import { useSettings } from '../../hooks/useSettings';
import { useUpdateSettingsMutation } from '../../store/settingsApi';
import { PATH_ACCENTS } from '../../theme/accents';
import { SPACING } from '../../theme/layout';

/** Marks the active path, or offers to activate another one. */
export function ActivePathControl({ pathId }: { pathId: PathId }): ReactNode {
  const { t } = useTranslation('paths');
  const playHaptic = useHaptics();
  const isActive = useSettings().activePathId === pathId;
  const [updateSettings] = useUpdateSettingsMutation();
  const activation = useAction(async () => {
    await updateSettings({ activePathId: pathId }).unwrap();
    playHaptic('success');
    showToast(t('detail.activated'));
  });
  const accent = PATH_ACCENTS[pathId];

  if (activation.hasFailed && !isActive) {
    return (
      <View style={styles.container}>
        <InlineError
          message={t('detail.activationFailed')}
          onRetry={activation.retry}
        />
      </View>
    );
  }
  return (
    <View style={[styles.container, styles.leading]}>
      {isActive ? (
        <Chip
          label={t('activePath')}
          accent={accent}
          leading={<Icon name="trail-sign" size={16} tone={accent} />}
        />
      ) : (
        <Button
          label={t('detail.activate')}
          icon="trail-sign-outline"
          variant="secondary"
          isSmall
          onPress={activation.run}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.sm },
  leading: { alignSelf: 'flex-start', maxWidth: '100%' },
});
