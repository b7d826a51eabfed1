import { useState, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { useIsCompact } from '../../hooks/useIsCompact';
import type { AccentName } from '../../theme/colors';
import { DURATIONS, layoutStyles } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { NavigationHeader } from '../common/NavigationHeader';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';

interface Props {
  title: string;
  accent: AccentName;
  footer: ReactNode;
  children: ReactNode;
}

// Beyond this scroll offset the page's own title is out of view.
const TITLE_SCROLL_OFFSET = 140;

/** A scrolling screen whose header shows `title` once the top of the page is out of view. */
export function DistortionPageFrame({
  title,
  accent,
  footer,
  children,
}: Props): ReactNode {
  const isCompact = useIsCompact();
  const [isTitleVisible, setIsTitleVisible] = useState(false);
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isTitleVisible ? 1 : 0, { duration: DURATIONS.short }),
  }));

  return (
    <Screen
      accent={accent}
      footer={footer}
      header={
        <NavigationHeader>
          <Animated.View
            testID="fixed-size-text"
            aria-hidden={!isTitleVisible}
            style={[layoutStyles.fill, opacityStyle]}
          >
            <AppText
              variant={isCompact ? 'tileHeading' : 'subheading'}
              numberOfLines={1}
              // It repeats the page's title, which scales, and must fit one line.
              allowFontScaling={false}
            >
              {title}
            </AppText>
          </Animated.View>
        </NavigationHeader>
      }
    >
      <ScreenScrollView
        testID="distortion-page"
        onScroll={({ nativeEvent }) =>
          setIsTitleVisible(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      >
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
