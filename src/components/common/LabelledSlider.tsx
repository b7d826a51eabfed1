import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccentName } from '../../theme/colors';
import { layoutStyles, SIZES } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';

interface Props {
  label: string;
  accessibilityLabel?: string;
  value: number;
  /** The value as shown and spoken, such as "60%". */
  valueText: string;
  minimum?: number;
  accent?: AccentName;
  onChange: (value: number) => void;
}

const MAXIMUM = 100;
const STEP = 5;

export function LabelledSlider({
  label,
  accessibilityLabel = label,
  value,
  valueText,
  minimum = 0,
  accent = 'blue',
  onChange,
}: Props): ReactNode {
  const { colors, accents } = useTheme();
  return (
    <View>
      <View style={layoutStyles.row}>
        <AppText variant="label" style={layoutStyles.fill}>
          {label}
        </AppText>
        <AppText variant="labelSemibold">{valueText}</AppText>
      </View>
      <Slider
        accessibilityLabel={accessibilityLabel}
        // Unlike View, the native slider does not translate its aria props.
        accessibilityValue={{ text: valueText }}
        aria-valuemin={minimum}
        aria-valuemax={MAXIMUM}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={minimum}
        maximumValue={MAXIMUM}
        step={STEP}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={accents[accent].fill}
        maximumTrackTintColor={colors.track}
        thumbTintColor={accents[accent].fill}
        thumbSize={26}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZES.touchTarget, minHeight: SIZES.touchTarget },
});
