import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { FieldLabel } from '../common/FieldLabel';

export function ReratingField({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('thoughts');
  return (
    <View style={styles.field}>
      <FieldLabel label={t('labels.rerating')} hint={t('hints.rerating')} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
});
