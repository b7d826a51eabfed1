import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../../theme/layout';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** Shown opposite the title. */
  caption?: string | undefined;
}

export function SectionHeading({ title, caption }: Props): ReactNode {
  return (
    <View style={layoutStyles.spacedRow}>
      <AppText role="heading" variant="subheading" style={layoutStyles.shrink}>
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="label" tone="secondary" style={layoutStyles.shrink}>
          {caption}
        </AppText>
      )}
    </View>
  );
}
