import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Distortion } from '../../domain/distortion';
import { useIsCompact } from '../../hooks/useIsCompact';
import { DISTORTION_ACCENTS } from '../../theme/accents';
import { layoutStyles } from '../../theme/layout';
import { DistortionGlyph } from '../art/DistortionGlyph';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { DistortionName } from './DistortionName';

interface Props {
  distortion: Distortion;
  overline: string;
  description: string;
  onPress: () => void;
}

export function DistortionLinkCard({
  distortion: { id, name },
  overline,
  description,
  onPress,
}: Props): ReactNode {
  const isCompact = useIsCompact();
  const glyph = <DistortionGlyph distortionId={id} size={44} />;
  const chevron = <Icon name="chevron-forward" size={18} tone="secondary" />;
  return (
    <Card aria-label={`${overline}: ${name}. ${description}`} onPress={onPress}>
      <View style={layoutStyles.row}>
        {isCompact && glyph}
        <AppText
          variant="overline"
          tone={DISTORTION_ACCENTS[id]}
          style={layoutStyles.fill}
        >
          {overline}
        </AppText>
        {isCompact && chevron}
      </View>
      <View style={layoutStyles.row}>
        {!isCompact && glyph}
        <View style={styles.text}>
          <DistortionName
            name={name}
            variant={isCompact ? 'bodySemibold' : 'subheading'}
          />
          <AppText variant="label" tone="secondary">
            {description}
          </AppText>
        </View>
        {!isCompact && chevron}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
