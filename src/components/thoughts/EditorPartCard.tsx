import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface Props {
  part: 'notice' | 'test' | 'reframe';
  children: ReactNode;
}

export function EditorPartCard({ part, children }: Props): ReactNode {
  const { t } = useTranslation('thoughts');
  return (
    <Card>
      <AppText role="heading" variant="overline" tone="blue">
        {t(`editor.parts.${part}`)}
      </AppText>
      <View style={styles.fields}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
});
