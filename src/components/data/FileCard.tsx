import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

interface Props {
  fileName: string;
  caption: string;
  children?: ReactNode;
}

export function FileCard({ fileName, caption, children }: Props): ReactNode {
  return (
    <Card>
      <View style={layoutStyles.row}>
        <IconTile icon="document-text" accent="blue" />
        <View style={layoutStyles.fill}>
          <AppText variant="bodySemibold">{fileName}</AppText>
          <AppText variant="label" tone="secondary">
            {caption}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}
