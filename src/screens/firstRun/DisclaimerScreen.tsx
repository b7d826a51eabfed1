import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LandscapeHero } from '../../components/art/LandscapeHero';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { InlineError } from '../../components/common/InlineError';
import { NightScreen } from '../../components/common/NightScreen';
import { DisclaimerPoints } from '../../components/firstRun/DisclaimerPoints';
import { useAction } from '../../hooks/useAction';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { StackScreenProps } from '../../navigation/routes';
import { useAcceptDisclaimerMutation } from '../../store/startupApi';
import { layoutStyles, SPACING } from '../../theme/layout';

/** Accepting sets a flag, and the navigator then replaces this screen. */
export function DisclaimerScreen({
  navigation,
}: StackScreenProps<'Disclaimer'>): ReactNode {
  const { t } = useTranslation(['firstRun', 'common']);
  const isShort = useIsShortScreen();
  const [acceptDisclaimer] = useAcceptDisclaimerMutation();
  const acceptance = useAction(() => acceptDisclaimer().unwrap());

  return (
    <NightScreen
      footer={
        <>
          {acceptance.hasFailed && (
            <InlineError
              message={t('common:changeFailed')}
              onRetry={acceptance.retryTask}
            />
          )}
          <Button label={t('disclaimer.accept')} onPress={acceptance.runTask} />
        </>
      }
    >
      <LandscapeHero pathId="direction" aspectRatio={isShort ? 2.1 : 1.55} />
      <View style={[layoutStyles.column, styles.content]}>
        <View>
          <AppText role="heading" variant="display">
            {t('appName')}
          </AppText>
          <AppText variant="quote" tone="secondary">
            {t('tagline')}
          </AppText>
        </View>
        <DisclaimerPoints onGetHelp={() => navigation.navigate('Help')} />
      </View>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.screen, paddingTop: SPACING.xs },
});
