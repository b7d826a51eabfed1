import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDistortion } from '../../content/distortions';
import type { PracticeAnswerId } from '../../domain/practiceAttempt';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { DistortionGlyph } from '../art/DistortionGlyph';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { DistortionName } from '../distortions/DistortionName';

interface Props {
  optionId: PracticeAnswerId;
  correctAnswerId: PracticeAnswerId;
  /** The chosen option. Absent until the question is answered. */
  answerId: PracticeAnswerId | undefined;
  onPress: () => void;
}

const GLYPH_SIZE = 32;

const VERDICTS = {
  correct: { accent: 'green', icon: 'checkmark-circle' },
  incorrect: { accent: 'orange', icon: 'close-circle' },
} as const;

export function AnswerOption({
  optionId,
  correctAnswerId,
  answerId,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation('practice');
  const { colors, accents } = useTheme();
  const isCompact = useIsCompact();
  const isShortScreen = useIsShortScreen();

  function getVerdict(): keyof typeof VERDICTS | null {
    if (answerId === undefined) return null;
    if (optionId === correctAnswerId) return 'correct';
    return optionId === answerId ? 'incorrect' : null;
  }

  const verdict = getVerdict();
  const appearance = verdict && VERDICTS[verdict];
  const borderColor = appearance
    ? accents[appearance.accent].fill
    : colors.border;
  const verdictIcon = appearance && (
    <Icon name={appearance.icon} size={24} tone={appearance.accent} />
  );
  const isUndistorted = optionId === 'undistorted';
  const label = isUndistorted ? t('undistorted') : getDistortion(optionId).name;
  const glyph = isUndistorted ? (
    <Icon name="checkmark-done" size={26} tone="secondary" />
  ) : (
    <DistortionGlyph distortionId={optionId} size={GLYPH_SIZE} />
  );

  return (
    <Touchable
      role="radio"
      aria-label={verdict ? t(`option.${verdict}`, { label }) : label}
      aria-checked={optionId === answerId}
      disabled={answerId !== undefined}
      onPress={onPress}
      style={[
        styles.option,
        isCompact && styles.wrapping,
        isShortScreen && styles.short,
        { backgroundColor: colors.card, borderColor },
      ]}
    >
      <View style={styles.glyph}>{(isCompact && verdictIcon) || glyph}</View>
      <DistortionName
        name={label}
        variant="bodySemibold"
        style={isCompact ? layoutStyles.shrink : layoutStyles.fill}
      />
      {!isCompact && verdictIcon}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADII.field,
    borderWidth: 2,
  },
  short: { paddingVertical: SPACING.xs + 2 },
  wrapping: { flexWrap: 'wrap' },
  glyph: {
    width: GLYPH_SIZE,
    height: GLYPH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
