import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { layoutStyles, RADII, SPACING } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Home: 'home',
  Paths: 'trail-sign',
  Thoughts: 'bulb',
  Journal: 'book',
  Progress: 'stats-chart',
} as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors, accents } = useTheme();
  const barStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom, SPACING.sm),
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={[layoutStyles.column, styles.tabs]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const tone = isSelected ? 'blue' : 'secondary';
          const icon = TAB_ICONS[name];
          const label = t(`tabs.${name}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              isChoice
              onPress={() => navigation.navigate(name, route.params)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.pill,
                  isSelected && { backgroundColor: accents.blue.tint },
                ]}
              >
                <Icon
                  name={isSelected ? icon : `${icon}-outline`}
                  size={22}
                  tone={tone}
                />
              </View>
              {/* Five scaled labels cannot fit; the system tab bars also keep theirs fixed. */}
              <AppText variant="caption" tone={tone} allowFontScaling={false}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: SPACING.sm },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  pill: {
    width: 56,
    height: 32,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
