import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { AppText, type Tone } from './AppText';

interface Props {
  tone?: Tone;
  style?: StyleProp<TextStyle>;
  children: string;
}

/** Text that is tied to a chart's geometry, so it ignores the system text size. */
export function ChartLabel({
  tone = 'secondary',
  style,
  children,
}: Props): ReactNode {
  return (
    <AppText
      testID="fixed-size-text"
      variant="caption"
      tone={tone}
      allowFontScaling={false}
      style={style}
    >
      {children}
    </AppText>
  );
}
