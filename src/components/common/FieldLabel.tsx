import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface Props {
  label: string;
  /** A guiding question below the label. */
  hint?: string | undefined;
}

export function FieldLabel({ label, hint }: Props): ReactNode {
  return (
    <View>
      <AppText variant="bodySemibold">{label}</AppText>
      {hint !== undefined && (
        <AppText variant="label" tone="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
