import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LandscapeHero } from '../../components/art/LandscapeHero';
import { LANDSCAPES } from '../../components/art/landscapeShapes';
import { LandscapeStatusBar } from '../../components/art/LandscapeStatusBar';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { layoutStyles, SPACING } from '../../theme/layout';
import { ColorSchemeContext } from '../../theme/useTheme';

interface Props {
  cause: 'openFailed' | 'newerDatabase' | 'renderError';
  onRetry: () => void;
}

/** Replaces the whole app when it cannot start or render. */
export function FailureScreen({ cause, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <ScreenFrame
        isFullBleed
        backgroundColor={LANDSCAPES.direction.colors.ground}
        footer={<Button label={t('tryAgain')} onPress={onRetry} />}
      >
        <ScreenScrollView isFullBleed>
          <LandscapeHero pathId="direction" aspectRatio={1.6} />
          <View style={[layoutStyles.column, styles.content]}>
            <AppText role="heading" variant="title">
              {t(`failure.${cause}.title`)}
            </AppText>
            <AppText variant="reading" tone="secondary">
              {t(`failure.${cause}.message`)}
            </AppText>
            <AppText variant="label" tone="secondary" style={styles.emergency}>
              {t('failure.emergency')}
            </AppText>
          </View>
        </ScreenScrollView>
        <LandscapeStatusBar pathId="direction" />
      </ScreenFrame>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.lg },
  emergency: { marginTop: 'auto' },
});
