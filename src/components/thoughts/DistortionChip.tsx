import type { ReactNode } from 'react';

import { getDistortion } from '../../content/distortions';
import type { DistortionId } from '../../domain/distortion';
import { DISTORTION_ACCENTS } from '../../theme/accents';
import { DistortionGlyph } from '../art/DistortionGlyph';
import { Chip } from '../common/Chip';

interface Props {
  distortionId: DistortionId;
  onPress: () => void;
}

export function DistortionChip({ distortionId, onPress }: Props): ReactNode {
  return (
    <Chip
      label={getDistortion(distortionId).name}
      accent={DISTORTION_ACCENTS[distortionId]}
      leading={<DistortionGlyph distortionId={distortionId} size={20} />}
      onPress={onPress}
    />
  );
}
