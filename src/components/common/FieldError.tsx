import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A validation message. The form announces its first one on submit. */
export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} tone="red" />
      <AppText
        role="alert"
        variant="label"
        tone="red"
        style={layoutStyles.fill}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
});
