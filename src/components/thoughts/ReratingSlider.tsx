import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { clampIntensity } from '../../domain/thoughtRecordEmotions';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { Chip, ChipGroup } from '../common/Chip';
import { LabelledSlider } from '../common/LabelledSlider';
import type { EmotionSliderProps } from './IntensitySlider';

/** Sets the `after` of `emotion`. While it is unset, the slider shows `before`. */
export const ReratingSlider = memo(function ReratingSlider({
  emotion,
  onChange,
}: EmotionSliderProps): ReactNode {
  const { t } = useTranslation('thoughts');
  const { colors } = useTheme();
  const { name, before, after } = emotion;
  const isUnchanged = after === before;
  return (
    <View style={[styles.emotion, { borderColor: colors.border }]}>
      <LabelledSlider
        label={name}
        accessibilityLabel={t('intensity.after', { name })}
        value={after ?? before}
        valueText={
          after === null
            ? t('intensity.was', { before })
            : t('intensity.change', { before, after })
        }
        accent={after === null ? 'neutral' : 'blue'}
        onChange={value =>
          onChange({ ...emotion, after: clampIntensity(value) })
        }
      />
      <ChipGroup>
        <Chip
          label={t('intensity.unchanged')}
          accessibilityLabel={t('intensity.unchangedLabel', { name })}
          isSelected={isUnchanged}
          onPress={() =>
            onChange({ ...emotion, after: isUnchanged ? null : before })
          }
        />
      </ChipGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  emotion: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
