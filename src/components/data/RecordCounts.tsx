import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserRecords } from '../../domain/userRecords';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { RestoreOutcome } from './RestoreOutcome';

const ROWS = [
  { name: 'journalEntries', icon: 'book', accent: 'gold' },
  { name: 'thoughtRecords', icon: 'swap-horizontal', accent: 'blue' },
  { name: 'moodEntries', icon: 'happy', accent: 'teal' },
  { name: 'sessionCompletions', icon: 'trail-sign', accent: 'orange' },
  { name: 'assessmentResults', icon: 'compass', accent: 'green' },
  { name: 'practiceAttempts', icon: 'library', accent: 'violet' },
  { name: 'favouriteQuotes', icon: 'bookmark', accent: 'gold' },
  { name: 'sessionDrafts', icon: 'hourglass', accent: 'orange' },
  { name: 'editorDrafts', icon: 'create', accent: 'blue' },
] as const;

/** The size of each collection that has records. */
export function RecordCounts({ records }: { records: UserRecords }): ReactNode {
  const { t } = useTranslation('data');
  const isCompact = useIsCompact();
  const isShortScreen = useIsShortScreen();
  const rows = ROWS.filter(({ name }) => records[name].length > 0);

  if (rows.length === 0) {
    return (
      <RestoreOutcome
        icon={isShortScreen ? null : 'file-tray'}
        accent="blue"
        title={t('preview.emptyTitle')}
        message={t('preview.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Card style={styles.card}>
        {rows.map(({ name, icon, accent }) => {
          const label = t(`sections.${name}`);
          const count = records[name].length;
          return (
            <View
              key={name}
              accessible
              role="group"
              aria-label={t('preview.countLabel', { label, count })}
              style={layoutStyles.row}
            >
              {!isCompact && <Icon name={icon} tone={accent} />}
              <AppText style={layoutStyles.fill}>{label}</AppText>
              <AppText variant="bodySemibold">
                {t('preview.count', { count })}
              </AppText>
            </View>
          );
        })}
      </Card>
      <AppText variant="label" tone="secondary" style={styles.note}>
        {t('preview.mergeNote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  note: { paddingHorizontal: SPACING.xs },
});
