import { useState, type ReactNode } from 'react';

import type { Path } from '../../domain/path';
import { LandscapeStatusBar } from '../art/LandscapeStatusBar';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { PathTitleBar } from './PathTitleBar';

// Just before the hero's text reaches the Back button on a 320-point screen.
const TITLE_BAR_SCROLL_OFFSET = 100;

interface Props {
  path: Path;
  children: ReactNode;
}

/** Scrolls content that starts with `PathHero`, and keeps the top of the screen readable. */
export function PathScrollView({ path, children }: Props): ReactNode {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <ScreenScrollView
        isFullBleed
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_BAR_SCROLL_OFFSET)
        }
      >
        {children}
      </ScreenScrollView>
      <LandscapeStatusBar pathId={path.id} />
      <PathTitleBar path={path} isVisible={isScrolled} />
    </>
  );
}
