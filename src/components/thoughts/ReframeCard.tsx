import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DistortionId } from '../../domain/distortion';
import type { ThoughtRecord } from '../../domain/thoughtRecord';
import { layoutStyles } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { Icon } from '../common/Icon';
import { DistortionChip } from '../distortions/DistortionChip';

interface Props {
  record: ThoughtRecord;
  onOpenDistortion: (distortionId: DistortionId) => void;
}

/** The automatic thought with its distortions, above the balanced thought. */
export function ReframeCard({ record, onOpenDistortion }: Props): ReactNode {
  const { t } = useTranslation(['thoughts', 'common']);
  const { colors } = useTheme();
  const lineStyle = [styles.line, { backgroundColor: colors.border }];
  return (
    <Card>
      <AppText variant="overline" tone="orange">
        {t('theThought')}
      </AppText>
      <AppText variant="quote" tone="secondary">
        {t('common:quoted', { text: record.automaticThought })}
      </AppText>
      {record.distortionIds.length > 0 && (
        <ChipGroup>
          {record.distortionIds.map(id => (
            <DistortionChip
              key={id}
              distortionId={id}
              onPress={() => onOpenDistortion(id)}
            />
          ))}
        </ChipGroup>
      )}
      {record.balancedThought ? (
        <>
          <View style={layoutStyles.row}>
            <View style={lineStyle} />
            <Icon name="arrow-down" tone="secondary" />
            <View style={lineStyle} />
          </View>
          <AppText variant="overline" tone="green">
            {t('labels.balancedThought')}
          </AppText>
          <AppText variant="quoteMedium">
            {t('common:quoted', { text: record.balancedThought })}
          </AppText>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, height: 1 },
});
