import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APPEARANCES, type Settings } from '../../domain/settings';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { ThemeThumbnail } from './ThemeThumbnail';

const RING_WIDTH = 2;

interface Props {
  value: Settings['appearance'];
  onChange: (appearance: Settings['appearance']) => void;
}

export function AppearancePicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('settings');
  const { accents } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('appearance.title')}
      style={styles.group}
    >
      {APPEARANCES.map(appearance => {
        const label = t(`appearance.${appearance}`);
        const isSelected = appearance === value;
        const borderColor = isSelected ? accents.blue.text : 'transparent';
        return (
          <Touchable
            key={appearance}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            isChoice
            onPress={() => onChange(appearance)}
            style={styles.option}
          >
            <View style={[styles.ring, { borderColor }]}>
              <ThemeThumbnail appearance={appearance} />
            </View>
            <AppText
              variant={isSelected ? 'labelSemibold' : 'label'}
              tone={isSelected ? 'blue' : 'secondary'}
              isCentered
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    rowGap: SPACING.sm,
    paddingVertical: SPACING.md,
    marginHorizontal: -SPACING.sm,
  },
  // With large text an option grows to fit its label, and the row wraps.
  option: { minWidth: '32%', gap: SPACING.xs },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: RADII.field + 2 * RING_WIDTH,
  },
});
