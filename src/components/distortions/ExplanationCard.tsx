import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AccentName } from '../../theme/colors';
import { layoutStyles } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { LeadParagraph } from './LeadParagraph';

interface Props {
  icon: IconName;
  accent: AccentName;
  title: string;
  body: string;
}

export function ExplanationCard({
  icon,
  accent,
  title,
  body,
}: Props): ReactNode {
  return (
    <Card>
      <View style={layoutStyles.row}>
        <IconTile icon={icon} accent={accent} />
        <AppText role="heading" variant="subheading" style={layoutStyles.fill}>
          {title}
        </AppText>
      </View>
      <LeadParagraph text={body} />
    </Card>
  );
}
