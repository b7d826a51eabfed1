import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { DistortionId } from '../../domain/distortion';
import { DISTORTION_ACCENTS } from '../../theme/accents';
import { LineArt } from './LineArt';

const SOLID = { fill: 'currentColor', stroke: 'none' };
const TINTED = { fill: 'currentColor', fillOpacity: 0.2 };

const SHAPES: Record<DistortionId, ReactNode> = {
  'all-or-nothing': (
    <>
      <Circle cx={24} cy={24} r={17} />
      <Path d="M24 7a17 17 0 0 1 0 34z" {...SOLID} />
    </>
  ),
  overgeneralisation: (
    <>
      <Rect x={5} y={5} width={20} height={20} rx={5} {...SOLID} />
      <Path
        d="M30 14.2a5 5 0 0 1 4 4.8v10a5 5 0 0 1-5 5H19a5 5 0 0 1-4.8-4"
        opacity={0.75}
      />
      <Path
        d="M39 23.2a5 5 0 0 1 4 4.8v10a5 5 0 0 1-5 5H28a5 5 0 0 1-4.8-4"
        opacity={0.45}
      />
    </>
  ),
  'mental-filter': (
    <>
      <Path d="M8 16h32L28 29v5h-8v-5z" {...TINTED} />
      <Circle cx={14} cy={8} r={2.5} />
      <Circle cx={24} cy={7} r={2.5} />
      <Circle cx={34} cy={8} r={2.5} />
      <Circle cx={24} cy={42} r={3.5} {...SOLID} />
    </>
  ),
  'discounting-the-positive': (
    <>
      <Path
        d="M24 7l5.2 11 12 1.6-8.8 8.3 2.2 11.9L24 34l-10.6 5.8 2.2-11.9-8.8-8.3 12-1.6z"
        {...TINTED}
      />
      <Path d="M7 42L41 7" />
    </>
  ),
  'jumping-to-conclusions': (
    <>
      <Path d="M8 30C12 4 36 4 40 29" strokeDasharray="0.5 5.5" />
      <Path d="M34.5 25l5.7 5.5 4-6.8" />
      <Circle cx={8} cy={38} r={4} {...SOLID} />
      <Circle cx={19} cy={38} r={2.5} opacity={0.45} />
      <Circle cx={29} cy={38} r={2.5} opacity={0.45} />
      <Circle cx={40} cy={38} r={4} {...SOLID} />
    </>
  ),
  'magnification-minimisation': (
    <>
      <Path d="M14 39L29 8l15 31z" {...TINTED} />
      <Path d="M2.5 40l4-8 4 8z" {...SOLID} />
      <Path d="M23.5 20l3.5 3 3-3 4.5 2" />
    </>
  ),
  'emotional-reasoning': (
    <>
      <Path
        d="M24 41C12 33 6 26 6 18a9.5 9.5 0 0 1 18-4 9.5 9.5 0 0 1 18 4c0 8-6 15-18 23z"
        {...TINTED}
      />
      <Path d="M18 22h12M18 28h12" />
    </>
  ),
  'should-statements': (
    <>
      <Path d="M5 32L32 5l11 11-27 27z" {...TINTED} />
      <Path d="M11 26l4 4M16 21l6 6M21 16l4 4M26 11l6 6" />
    </>
  ),
  labelling: (
    <>
      <Path
        d="M7 9a2 2 0 0 1 2-2h14l18 18a3 3 0 0 1 0 4L29 41a3 3 0 0 1-4 0L7 23z"
        {...TINTED}
      />
      <Circle cx={16} cy={16} r={3.2} {...SOLID} />
    </>
  ),
  personalisation: (
    <>
      <Circle cx={24} cy={24} r={5.5} {...SOLID} />
      <Path d="M7 7l9 9M16 9v7H9M41 7l-9 9M32 9v7h7M7 41l9-9M16 39v-7H9M41 41l-9-9M32 39v-7h7" />
    </>
  ),
};

interface Props {
  distortionId: DistortionId;
  size: number;
}

export function DistortionGlyph({ distortionId, size }: Props): ReactNode {
  return (
    <LineArt size={size} accent={DISTORTION_ACCENTS[distortionId]}>
      {SHAPES[distortionId]}
    </LineArt>
  );
}
