import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { InlineError } from '../../components/common/InlineError';
import type { PathId } from '../../domain/path';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useHaptics } from '../../hooks/useHaptics';
import { useUpdateSettingsMutation } from '../../store/settingsApi';
import { SPACING } from '../../theme/layout';

export function ActivatePathButton({ pathId }: { pathId: PathId }): ReactNode {
  const { t } = useTranslation('paths');
  const playHaptic = useHaptics();
  const [updateSettings] = useUpdateSettingsMutation();
  const activation = useAction(async () => {
    await updateSettings({ activePathId: pathId }).unwrap();
    playHaptic('success');
    showToast(t('detail.activated'));
  });

  if (activation.hasFailed) {
    return (
      <View style={styles.container}>
        <InlineError
          message={t('detail.activationFailed')}
          onRetry={activation.retryTask}
        />
      </View>
    );
  }
  return (
    <View style={[styles.container, styles.leading]}>
      <Button
        label={t('detail.activate')}
        icon="trail-sign-outline"
        variant="secondary"
        isSmall
        onPress={activation.runTask}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.sm },
  leading: { alignSelf: 'flex-start', maxWidth: '100%' },
});
