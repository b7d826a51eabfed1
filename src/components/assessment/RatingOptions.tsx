import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { FIXED_COLORS } from '../../theme/colors';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props {
  label: string;
  value: number | undefined;
  onChange: (rating: number) => void;
}

const OPTIONS = [
  { rating: 1, labelKey: 'notAtAll' },
  { rating: 2, labelKey: 'aLittle' },
  { rating: 3, labelKey: 'somewhat' },
  { rating: 4, labelKey: 'mostly' },
  { rating: 5, labelKey: 'veryMuch' },
] as const;

export function RatingOptions({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('assessment');
  const { colors, accents, cardShadow } = useTheme();
  const isShort = useIsShortScreen();

  function renderOption({
    rating,
    labelKey,
  }: (typeof OPTIONS)[number]): ReactNode {
    const isSelected = rating === value;
    const optionStyle = {
      paddingVertical: isShort ? SPACING.sm : SPACING.md,
      backgroundColor: colors.card,
      borderColor: isSelected ? accents.blue.text : colors.border,
      // A ring thickens the border without moving the content.
      boxShadow: isSelected ? `0 0 0 1px ${accents.blue.text}` : cardShadow,
    };
    const numberColor = isSelected
      ? FIXED_COLORS.primaryGradient[0]
      : colors.input;
    return (
      <Touchable
        key={rating}
        role="radio"
        aria-label={t(`ratings.${labelKey}`)}
        aria-checked={isSelected}
        isChoice
        onPress={() => onChange(rating)}
        style={[layoutStyles.row, styles.option, optionStyle]}
      >
        <View
          testID="fixed-size-text"
          style={[styles.number, { backgroundColor: numberColor }]}
        >
          <AppText
            variant="bodySemibold"
            tone={isSelected ? 'onFill' : 'primary'}
            allowFontScaling={false}
          >
            {rating}
          </AppText>
        </View>
        <AppText variant="bodySemibold" style={layoutStyles.fill}>
          {t(`ratings.${labelKey}`)}
        </AppText>
        {isSelected && <Icon name="checkmark" tone="blue" />}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {OPTIONS.map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  option: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  number: {
    width: 34,
    height: 34,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
