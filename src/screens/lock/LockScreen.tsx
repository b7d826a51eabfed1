import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Landscape } from '../../components/art/Landscape';
import { LANDSCAPES } from '../../components/art/landscapeShapes';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconIllustration } from '../../components/common/IconIllustration';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { layoutStyles, SPACING } from '../../theme/layout';
import { ColorSchemeContext } from '../../theme/useTheme';

const { skyTop, ground } = LANDSCAPES.direction.colors;

interface Props {
  hasPromptFailed: boolean;
  onUnlock: () => void;
  onOpenHelp: () => void;
}

export function LockScreen({
  hasPromptFailed,
  onUnlock,
  onOpenHelp,
}: Props): ReactNode {
  const { t } = useTranslation(['lock', 'common']);
  const { top } = useSafeAreaInsets();
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <ScreenFrame
        isFullBleed
        backgroundColor={ground}
        footer={
          <>
            <Button label={t('unlock')} icon="lock-open" onPress={onUnlock} />
            <Button
              label={t('common:getHelp')}
              variant="secondary"
              onPress={onOpenHelp}
            />
          </>
        }
      >
        <ScreenScrollView isFullBleed bounces={false}>
          <View style={[styles.sky, { paddingTop: top + SPACING.xl }]}>
            <View style={[layoutStyles.column, styles.message]}>
              <IconIllustration icon="lock-closed" accent="blue" />
              <AppText role="heading" variant="title" isCentered>
                {t('title')}
              </AppText>
              <AppText tone={hasPromptFailed ? 'gold' : 'secondary'} isCentered>
                {t(hasPromptFailed ? 'unlockFailed' : 'message')}
              </AppText>
            </View>
          </View>
          <Landscape pathId="direction" style={styles.landscape} />
        </ScreenScrollView>
      </ScreenFrame>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1, justifyContent: 'center', backgroundColor: skyTop },
  message: { alignItems: 'center', gap: SPACING.md },
  landscape: { aspectRatio: 1.8 },
});
