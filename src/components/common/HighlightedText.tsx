import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';

import { findMatchRanges } from '../../domain/search';
import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

interface Props {
  text: string;
  searchWords: readonly string[];
}

/** Renders `text` with its matches highlighted. Place it inside an `AppText`. */
export function HighlightedText({ text, searchWords }: Props): ReactNode {
  const { colors, accents } = useTheme();
  const ranges = findMatchRanges(text, searchWords);
  const matchStyle = {
    color: colors.text,
    backgroundColor: applyOpacity(accents.gold.fill, 0.3),
  };
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text testID="search-match" style={matchStyle}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}
