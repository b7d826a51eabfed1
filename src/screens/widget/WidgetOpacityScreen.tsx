import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { showToast } from '../../hooks/toast';
import type { StackScreenProps } from '../../navigation/routes';
import { useCloseOnce } from './useCloseOnce';
import { WidgetOpacityEditor } from './WidgetOpacityEditor';

export function WidgetOpacityScreen({
  navigation,
}: StackScreenProps<'WidgetOpacity'>): ReactNode {
  const { t } = useTranslation('widget');
  const closeScreen = useCloseOnce(isSaved => {
    if (isSaved) showToast(t('opacity.saved'));
    navigation.goBack();
  });

  return <WidgetOpacityEditor Frame={Screen} onClose={closeScreen} />;
}
