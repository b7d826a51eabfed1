import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

const SHORTCUTS = [
  { id: 'reframe', icon: 'swap-horizontal', accent: 'blue' },
  { id: 'coolDown', icon: 'water', accent: 'teal' },
  { id: 'write', icon: 'create', accent: 'gold' },
  { id: 'distortions', icon: 'library', accent: 'violet' },
] as const;

interface Props {
  handlers: Record<(typeof SHORTCUTS)[number]['id'], () => void>;
}

export function ShortcutGrid({ handlers }: Props): ReactNode {
  const { t } = useTranslation('home');
  const isCompact = useIsCompact();
  return (
    <View style={layoutStyles.wrappingRow}>
      {SHORTCUTS.map(({ id, icon, accent }) => (
        <Card
          key={id}
          aria-label={t(`shortcuts.${id}`)}
          onPress={handlers[id]}
          style={[styles.tile, isCompact ? styles.halfRow : layoutStyles.fill]}
        >
          <IconTile icon={icon} accent={accent} />
          <AppText variant="caption" isCentered>
            {t(`shortcuts.${id}`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field + SPACING.xs,
  },
  halfRow: { flexGrow: 1, flexBasis: '40%' },
});
