import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AccentName } from '../../theme/colors';
import { layoutStyles } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

interface Props {
  overline: string;
  /** States `fraction` in words. */
  summary: string;
  /** From 0 to 1. The bar is omitted at 0. */
  fraction: number;
  note: string | null;
  accent: AccentName;
}

export function FractionCard({
  overline,
  summary,
  fraction,
  note,
  accent,
}: Props): ReactNode {
  return (
    <Card>
      <AppText variant="overline" tone={accent}>
        {overline}
      </AppText>
      <AppText variant="bodySemibold">{summary}</AppText>
      {fraction > 0 && (
        <View style={layoutStyles.row}>
          <ProgressBar fraction={fraction} accent={accent} />
        </View>
      )}
      {note !== null && (
        <AppText variant="label" tone="secondary">
          {note}
        </AppText>
      )}
    </Card>
  );
}
