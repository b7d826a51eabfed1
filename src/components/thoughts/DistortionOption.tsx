import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Distortion } from '../../domain/distortion';
import { useIsCompact } from '../../hooks/useIsCompact';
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

const GLYPH_SIZE = 36;

/** In the compact layout a selected option's tick replaces its glyph, so that the name fits. */
export function DistortionOption({
  distortion,
  isSelected,
  onToggle,
}: Props): ReactNode {
  const { accents } = useTheme();
  const isCompact = useIsCompact();
  const checkbox = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      tone={isSelected ? 'blue' : 'secondary'}
    />
  );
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
      <View style={styles.leading}>
        {isCompact && isSelected ? (
          checkbox
        ) : (
          <DistortionGlyph distortionId={distortion.id} size={GLYPH_SIZE} />
        )}
      </View>
      <View style={layoutStyles.fill}>
        <DistortionName
          name={distortion.name}
          variant={isCompact ? 'labelSemibold' : 'bodySemibold'}
        />
        <AppText variant="label" tone="secondary">
          {distortion.summary}
        </AppText>
      </View>
      {!isCompact && checkbox}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.field,
  },
  leading: { width: GLYPH_SIZE, alignItems: 'center' },
});
