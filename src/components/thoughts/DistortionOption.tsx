import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Distortion } from '../../domain/distortion';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { DistortionGlyph } from '../art/DistortionGlyph';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { DistortionName } from '../distortions/DistortionName';

interface Props {
  distortion: Distortion;
  isSelected: boolean;
  onToggle: () => void;
}

export function DistortionOption({
  distortion,
  isSelected,
  onToggle,
}: Props): ReactNode {
  const { accents } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={distortion.name}
      accessibilityHint={distortion.summary}
      aria-checked={isSelected}
      isChoice
      onPress={onToggle}
      style={[
        layoutStyles.row,
        styles.option,
        isSelected && { backgroundColor: accents.blue.tint },
      ]}
    >
      <DistortionGlyph distortionId={distortion.id} size={36} />
      <View style={layoutStyles.fill}>
        <DistortionName name={distortion.name} variant="bodySemibold" />
        <AppText variant="label" tone="secondary">
          {distortion.summary}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        tone={isSelected ? 'blue' : 'secondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.field,
  },
});
