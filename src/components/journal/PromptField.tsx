import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getNextJournalPrompt } from '../../content/journalPromptCatalogue';
import { useIsCompact } from '../../hooks/useIsCompact';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { TextButton } from '../common/TextButton';

interface Props {
  prompt: string | null;
  dailyPrompt: string;
  onChange: (prompt: string | null) => void;
}

/** The entry's prompt, which can be swapped, removed and added again. */
export function PromptField({
  prompt,
  dailyPrompt,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('journal');
  const isCompact = useIsCompact();

  if (prompt === null) {
    return (
      <TextButton
        label={t('prompt.add')}
        icon="sparkles-outline"
        accent="gold"
        onPress={() => onChange(dailyPrompt)}
        style={styles.addButton}
      />
    );
  }
  return (
    <Card style={styles.box}>
      <AppText variant="quoteSmall" tone="secondary" style={layoutStyles.fill}>
        {prompt}
      </AppText>
      <View style={!isCompact && styles.buttonRow}>
        <IconButton
          icon="shuffle"
          label={t('prompt.swap')}
          isPlain
          onPress={() => onChange(getNextJournalPrompt(prompt))}
        />
        <IconButton
          icon="close"
          label={t('prompt.remove')}
          isPlain
          onPress={() => onChange(null)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start' },
  buttonRow: { flexDirection: 'row' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingRight: 0,
    gap: 0,
    borderRadius: RADII.field,
  },
});
