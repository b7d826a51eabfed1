import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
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
  const isCompact = useIsCompact();
  return (
    <Card>
      <View style={layoutStyles.row}>
        {!isCompact && <IconTile icon="document-text" accent="blue" />}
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
