import type { ReactElement } from 'react';
import {
  FlexWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { Quote } from '../domain/quote';
import { RADII, SPACING } from '../theme/layout';
import { TYPOGRAPHY } from '../theme/typography';
import {
  getWidgetCardColor,
  WIDGET_COLORS,
  WIDGET_TEXT_SHADOW,
} from '../theme/widgetColors';
import { tapUrl } from './widgetIds.json';

interface Props {
  quote: Quote;
  opacity: number;
}

/** The Android widget. The library calls it outside React, so it can use no hooks or fragments. */
export function QuoteWidget({ quote, opacity }: Props): ReactElement {
  const backgroundColor = getWidgetCardColor(opacity) as HexColor;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: tapUrl }}
      accessibilityLabel={`${quote.text} ${quote.author}, ${quote.source}`}
      style={{ ...styles.card, backgroundColor }}
    >
      <FlexWidget style={styles.quoteArea}>
        <TextWidget text={quote.text} style={styles.quote} />
      </FlexWidget>
      <FlexWidget style={styles.attribution}>
        <TextWidget
          text={quote.author}
          maxLines={1}
          allowFontScaling={false}
          style={{ ...styles.label, color: WIDGET_COLORS.authorText }}
        />
        <TextWidget
          text={` · ${quote.source}`}
          maxLines={1}
          truncate="END"
          allowFontScaling={false}
          style={styles.label}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  // Takes the height that the attribution leaves, which bounds the text's auto-sizing.
  quoteArea: {
    width: 'match_parent',
    height: 0,
    flex: 1,
    justifyContent: 'center',
  },
  // `fontSize` is the maximum. A `lineHeight` would not shrink with it.
  quote: {
    ...WIDGET_TEXT_SHADOW,
    width: 'match_parent',
    color: WIDGET_COLORS.quoteText,
    fontFamily: TYPOGRAPHY.quoteMedium.fontFamily,
    fontSize: TYPOGRAPHY.quoteMedium.fontSize,
    adjustsFontSizeToFit: true,
  },
  attribution: {
    width: 'match_parent',
    flexDirection: 'row',
    marginTop: SPACING.xs,
  },
  label: {
    ...WIDGET_TEXT_SHADOW,
    color: WIDGET_COLORS.quoteText,
    fontFamily: TYPOGRAPHY.labelSemibold.fontFamily,
    fontSize: TYPOGRAPHY.caption.fontSize,
  },
} satisfies Record<string, FlexWidgetStyle | TextWidgetStyle>;
