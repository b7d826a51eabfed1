import type { ReactNode } from 'react';

import { ColorSchemeContext } from '../../theme/useTheme';
import { LANDSCAPES } from '../art/landscapeShapes';
import { LandscapeStatusBar } from '../art/LandscapeStatusBar';
import { Screen } from './Screen';
import type { ScreenFrameProps } from './ScreenFrame';
import { ScreenScrollView } from './ScreenScrollView';

type Props = Pick<ScreenFrameProps, 'header' | 'footer' | 'children'>;

/** A scrolling, full-width screen on the ground colour of the night landscape. It is dark in both themes. */
export function NightScreen({ children, ...frameProps }: Props): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <Screen
        isFullBleed
        backgroundColor={LANDSCAPES.direction.colors.ground}
        {...frameProps}
      >
        <ScreenScrollView isFullBleed>{children}</ScreenScrollView>
        <LandscapeStatusBar pathId="direction" />
      </Screen>
    </ColorSchemeContext>
  );
}
