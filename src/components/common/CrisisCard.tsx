import { useNavigation } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { crisisCardDismissed } from '../../store/crisisCardSlice';
import { useAppDispatch } from '../../store/hooks';
import { layoutStyles, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { IsInSheetContext } from './sheetContexts';
import { TextButton } from './TextButton';

/** Points to Help. Where space is short it collapses, so that it never covers the text. */
export function CrisisCard(): ReactNode {
  const { t } = useTranslation();
  const { accents } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isShortScreen = useIsShortScreen();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isCollapsed =
    use(IsInSheetContext) || isKeyboardVisible || isShortScreen;
  const borderStyle = { borderColor: accents.teal.fill };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('crisisCard.message'));
  }, [t]);

  function openHelp(): void {
    dispatch(crisisCardDismissed());
    navigation.navigate('Help');
  }

  const dismissButton = (
    <IconButton
      icon="close"
      label={t('crisisCard.dismiss')}
      isPlain
      onPress={() => dispatch(crisisCardDismissed())}
    />
  );

  if (isCollapsed) {
    return (
      <Card style={[styles.collapsed, borderStyle]}>
        <View style={[layoutStyles.fill, layoutStyles.spacedRow]}>
          <AppText variant="labelSemibold" style={styles.collapsedTitle}>
            {t('crisisCard.title')}
          </AppText>
          <TextButton label={t('getHelp')} onPress={openHelp} />
        </View>
        {dismissButton}
      </Card>
    );
  }

  return (
    <Card style={borderStyle}>
      <View style={[layoutStyles.row, styles.titleRow]}>
        <IconTile icon="heart" accent="teal" />
        <AppText variant="subheading" style={layoutStyles.fill}>
          {t('crisisCard.title')}
        </AppText>
        {dismissButton}
      </View>
      <AppText tone="secondary">{t('crisisCard.message')}</AppText>
      <Button label={t('getHelp')} variant="secondary" onPress={openHelp} />
      <AppText variant="caption" tone="secondary" isCentered>
        {t('crisisCard.privacy')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginRight: -SPACING.sm },
  collapsed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  // The title wraps beside the button while it has at least flexBasis.
  collapsedTitle: { flexGrow: 1, flexBasis: 136, paddingVertical: SPACING.xs },
});
