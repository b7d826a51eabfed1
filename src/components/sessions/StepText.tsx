import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseParagraphs } from '../../domain/sessionText';
import type { AccentName } from '../../theme/colors';
import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

interface Props {
  overline: string;
  title: string;
  body: string;
  accent: AccentName;
}

/** A step's title and its paragraphs, with a hanging indent for list items. */
export function StepText({ overline, title, body, accent }: Props): ReactNode {
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="overline" tone={accent}>
          {overline}
        </AppText>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {parseParagraphs(body).map((lines, paragraphIndex) => (
        <View key={paragraphIndex} style={styles.paragraph}>
          {lines.map(({ marker, text }, lineIndex) => (
            <View key={lineIndex} accessible style={styles.line}>
              {marker !== null && (
                <AppText variant="reading" tone={accent} style={styles.marker}>
                  {marker}
                </AppText>
              )}
              <AppText variant="reading" style={layoutStyles.fill}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  paragraph: { gap: SPACING.sm },
  line: { flexDirection: 'row', gap: SPACING.md },
  marker: { fontVariant: ['tabular-nums'] },
});
