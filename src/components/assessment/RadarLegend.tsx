import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, type LineProps } from 'react-native-svg';

import { useDateLabels } from '../../hooks/useDateLabels';
import { layoutStyles, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

interface Props {
  takenAt: string;
  previousTakenAt: string | undefined;
}

export function RadarLegend({ takenAt, previousTakenAt }: Props): ReactNode {
  const { t } = useTranslation('assessment');
  const { colors, accents } = useTheme();
  const { formatCalendarDate, localiseTimestamp } = useDateLabels();

  function formatTimestamp(timestamp: string): string {
    return formatCalendarDate(localiseTimestamp(timestamp).date, 'dayMonth');
  }

  return (
    <View style={[layoutStyles.wrappingRow, styles.legend]}>
      <LegendItem label={formatTimestamp(takenAt)} stroke={accents.blue.fill} />
      {previousTakenAt !== undefined && (
        <LegendItem
          label={t('results.previousResult', {
            date: formatTimestamp(previousTakenAt),
          })}
          stroke={colors.textSecondary}
          strokeDasharray="4 3"
        />
      )}
    </View>
  );
}

function LegendItem({
  label,
  ...lineProps
}: { label: string } & LineProps): ReactNode {
  return (
    <View style={[layoutStyles.row, styles.item]}>
      <Svg aria-hidden width={18} height={2}>
        <Line x2={18} y1={1} y2={1} strokeWidth={2} {...lineProps} />
      </Svg>
      <AppText variant="caption" tone="secondary" style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: SPACING.lg },
  item: { gap: SPACING.sm, maxWidth: '100%' },
});
