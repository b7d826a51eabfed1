import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InvalidValue } from '../../domain/restoreValidation';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useIsCompact } from '../../hooks/useIsCompact';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

export function InvalidValueDetails({
  invalidValue: { location, fieldName, problem },
}: {
  invalidValue: InvalidValue;
}): ReactNode {
  const { t } = useTranslation('data');
  const { colors } = useTheme();
  const { formatCalendarDate } = useDateLabels();

  function formatLocation(): string {
    if (typeof location === 'string') return t(`sections.${location}`);
    const record = t(`records.${location.collectionName}`, {
      position: location.index + 1,
    });
    if (location.date === null) return record;
    const date = formatCalendarDate(location.date, 'dayMonth');
    return t('invalidValue.datedRecord', { record, date });
  }

  return (
    <View style={[styles.details, { backgroundColor: colors.input }]}>
      <DetailRow label={t('invalidValue.location')} value={formatLocation()} />
      {fieldName && (
        <DetailRow
          label={t('invalidValue.field')}
          value={t(`fields.${fieldName}`)}
        />
      )}
      <DetailRow
        label={t('invalidValue.problem')}
        value={t(`problems.${problem}`)}
      />
    </View>
  );
}

function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View accessible style={!isCompact && layoutStyles.spacedRow}>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <AppText variant="labelSemibold" style={layoutStyles.shrink}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.field,
  },
});
