import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface Props {
  title: string;
  /** Shown opposite the title. */
  caption?: string;
  children: ReactNode;
}

export function InsightCard({ title, caption, children }: Props): ReactNode {
  return (
    <Card>
      <View style={layoutStyles.spacedRow}>
        <AppText
          role="heading"
          variant="subheading"
          style={layoutStyles.shrink}
        >
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="label" tone="secondary" style={layoutStyles.shrink}>
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}
