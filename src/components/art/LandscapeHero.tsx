import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PathId } from '../../domain/path';
import { Landscape } from './Landscape';
import { LANDSCAPES } from './landscapeShapes';

interface Props {
  pathId: PathId;
  aspectRatio?: number;
  children?: ReactNode;
}

/** A full-width landscape whose sky continues behind the status bar. */
export function LandscapeHero({
  pathId,
  aspectRatio = 1.8,
  children,
}: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const { skyTop } = LANDSCAPES[pathId].colors;
  return (
    <View>
      <View style={{ height: top, backgroundColor: skyTop }} />
      <Landscape pathId={pathId} style={{ aspectRatio }}>
        {children}
      </Landscape>
    </View>
  );
}
