import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PathId } from '../../domain/path';
import { LANDSCAPES } from './landscapeShapes';

/**
 * Keeps the sky behind the light status bar after `LandscapeHero` scrolls away.
 * Place it after the scroll view.
 */
export function LandscapeStatusBar({ pathId }: { pathId: PathId }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { skyTop } = LANDSCAPES[pathId].colors;
  return (
    <View style={[styles.backdrop, { height: top, backgroundColor: skyTop }]} />
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
});
