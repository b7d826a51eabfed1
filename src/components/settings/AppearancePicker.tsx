import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APPEARANCES, type Settings } from '../../domain/settings';
import { useIsCompact } from '../../hooks/useIsCompact';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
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
  const isCompact = useIsCompact();
  return (
    <View
      role="radiogroup"
      aria-label={t('appearance.title')}
      style={[styles.group, !isCompact && styles.groupRow]}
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
            style={isCompact ? layoutStyles.row : styles.option}
          >
            <View
              style={[
                styles.ring,
                isCompact && styles.compactRing,
                { borderColor },
              ]}
            >
              <ThemeThumbnail appearance={appearance} />
            </View>
            <View style={styles.caption}>
              <AppText
                variant={isSelected ? 'labelSemibold' : 'label'}
                tone={isSelected ? 'blue' : 'secondary'}
              >
                {label}
              </AppText>
              {isSelected && <Icon name="checkmark" size={16} tone="blue" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    marginHorizontal: -2 * RING_WIDTH,
  },
  groupRow: { flexDirection: 'row' },
  option: { flex: 1, gap: SPACING.xs },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: RADII.field + 2 * RING_WIDTH,
  },
  compactRing: { width: 92 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
