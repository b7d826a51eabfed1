import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/common/IconTile';
import { InlineError } from '../../components/common/InlineError';
import { ListRow } from '../../components/common/ListRow';
import { useAction } from '../../hooks/useAction';
import { useExportDataMutation } from '../../store/dataApi';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

/** Reports no success, because a cancelled share resolves like a completed one. */
export function ExportRow(): ReactNode {
  const { t } = useTranslation('data');
  const { colors } = useTheme();
  const [exportData] = useExportDataMutation();
  const exportAction = useAction(() => exportData().unwrap());

  return (
    <View>
      <ListRow
        title={t('export.title')}
        subtitle={t('export.subtitle')}
        leading={<IconTile icon="share" accent="teal" />}
        trailing={
          exportAction.isRunning ? (
            <ActivityIndicator
              aria-label={t('export.preparing')}
              color={colors.textSecondary}
            />
          ) : undefined
        }
        onPress={exportAction.runTask}
      />
      {exportAction.hasFailed && (
        <View style={styles.error}>
          <InlineError
            message={t('export.failed')}
            onRetry={exportAction.retryTask}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.md },
});
