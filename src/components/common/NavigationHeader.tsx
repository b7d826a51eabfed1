import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  dismissIcon?: 'back' | 'close';
  /** Defaults to going back. */
  onDismiss?: () => void;
  title?: string;
  /** Follows the title in the same row. */
  children?: ReactNode;
}

/** The header of a stack screen. */
export function NavigationHeader({
  dismissIcon = 'back',
  onDismiss,
  title,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[layoutStyles.row, styles.header]}>
      <IconButton
        icon={dismissIcon === 'back' ? 'chevron-back' : 'close'}
        label={t(dismissIcon)}
        onPress={onDismiss ?? navigation.goBack}
      />
      {title !== undefined && (
        <AppText role="heading" variant="heading" style={layoutStyles.fill}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
});
