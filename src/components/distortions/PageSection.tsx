import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { SectionHeading } from '../common/SectionHeading';

interface Props extends ComponentProps<typeof SectionHeading> {
  children: ReactNode;
}

export function PageSection({ children, ...headingProps }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.md },
});
