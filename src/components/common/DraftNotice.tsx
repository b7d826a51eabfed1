import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { InlineError } from './InlineError';
import { TextButton } from './TextButton';

interface Props {
  onDiscard: () => Promise<unknown>;
}

/** Says that an editor resumed a draft. It confirms a discard inline, so it works in a sheet too. */
export function DraftNotice({ onDiscard }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, accents } = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useAction(onDiscard);

  if (discard.hasFailed) {
    return (
      <InlineError message={t('deleteFailed')} onRetry={discard.retryTask} />
    );
  }

  const { tint } = accents[isConfirming ? 'red' : 'blue'];
  return (
    // Directly on a screen's glow, the tint leaves the buttons below 4.5:1.
    <View style={[styles.base, { backgroundColor: colors.card }]}>
      <View
        style={[
          layoutStyles.spacedRow,
          styles.notice,
          { backgroundColor: tint, borderColor: tint },
        ]}
      >
        <AppText variant="label" aria-live="polite" style={styles.message}>
          {t(isConfirming ? 'editorDraft.confirm' : 'editorDraft.resumed')}
        </AppText>
        {isConfirming ? (
          // Keep takes the position of Discard, so a double tap discards nothing.
          <View style={styles.choices}>
            <TextButton
              label={t('editorDraft.confirmDiscard')}
              accent="red"
              onPress={discard.runTask}
            />
            <TextButton
              label={t('editorDraft.keep')}
              onPress={() => setIsConfirming(false)}
            />
          </View>
        ) : (
          <TextButton
            label={t('editorDraft.discard')}
            onPress={() => setIsConfirming(true)}
            style={styles.trailing}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  base: { borderRadius: RADII.field },
  notice: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  choices: { flexDirection: 'row', gap: SPACING.lg, marginLeft: 'auto' },
  trailing: { marginLeft: 'auto' },
});
