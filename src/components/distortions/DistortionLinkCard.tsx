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
  return (
    <Card aria-label={`${overline}: ${name}. ${description}`} onPress={onPress}>
      <View style={layoutStyles.row}>
        <DistortionGlyph distortionId={id} size={40} />
        <View style={styles.heading}>
          <AppText variant="overline" tone={DISTORTION_ACCENTS[id]}>
            {overline}
          </AppText>
          {!isCompact && <DistortionName name={name} variant="subheading" />}
        </View>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </View>
      {isCompact && <DistortionName name={name} variant="labelSemibold" />}
      <AppText variant="label" tone="secondary">
        {description}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, gap: 2 },
});
