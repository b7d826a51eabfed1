import type { ReactNode } from 'react';

import { getDistortion } from '../../content/distortions';
import type { DistortionId } from '../../domain/distortion';
import { useIsCompact } from '../../hooks/useIsCompact';
import { DISTORTION_ACCENTS } from '../../theme/accents';
import { layoutStyles } from '../../theme/layout';
import { DistortionGlyph } from '../art/DistortionGlyph';
import { Chip } from '../common/Chip';
import { DistortionName } from './DistortionName';

interface Props {
  distortionId: DistortionId;
  onPress?: () => void;
}

export function DistortionChip({ distortionId, onPress }: Props): ReactNode {
  const isCompact = useIsCompact();
  const { name } = getDistortion(distortionId);
  const accent = DISTORTION_ACCENTS[distortionId];
  return (
    <Chip
      label={name}
      accent={accent}
      leading={
        !isCompact && <DistortionGlyph distortionId={distortionId} size={18} />
      }
      onPress={onPress}
    >
      <DistortionName
        name={name}
        variant="labelSemibold"
        tone={accent}
        style={layoutStyles.shrink}
      />
    </Chip>
  );
}
