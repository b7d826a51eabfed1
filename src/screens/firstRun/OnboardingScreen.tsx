import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LandscapeCard } from '../../components/art/LandscapeCard';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { InlineError } from '../../components/common/InlineError';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { TextButton } from '../../components/common/TextButton';
import { TitleHeader } from '../../components/common/TitleHeader';
import { DoubleTapGuard } from '../../components/common/DoubleTapGuard';
import { getPath } from '../../content/paths';
import { useAction } from '../../hooks/useAction';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { StackScreenProps } from '../../navigation/routes';
import { useFinishOnboardingMutation } from '../../store/startupApi';
import { SPACING } from '../../theme/layout';
import { ReminderCard } from '../reminders/ReminderCard';

const UNSTARTED_FLAGS = getPath('direction').sessions.map(() => false);

export function OnboardingScreen({
  navigation,
}: StackScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation(['firstRun', 'common']);
  const isShort = useIsShortScreen();
  const ButtonLayout = isShort ? ButtonRow : Fragment;
  const [finishOnboarding] = useFinishOnboardingMutation();
  const finish = useAction(async (routeNames: ('Tabs' | 'Assessment')[]) => {
    await finishOnboarding().unwrap();
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map(name => ({ name })),
    });
  });

  return (
    <Screen
      footer={
        <DoubleTapGuard actionKey="onboarding">
          {finish.hasFailed && (
            <InlineError
              message={t('common:changeFailed')}
              onRetry={finish.retryTask}
            />
          )}
          <ButtonLayout>
            <Button
              label={t('onboarding.takeAssessment')}
              onPress={() => finish.runTask(['Tabs', 'Assessment'])}
            />
            <Button
              label={t('onboarding.skip')}
              variant="secondary"
              onPress={() => finish.runTask(['Tabs'])}
            />
          </ButtonLayout>
        </DoubleTapGuard>
      }
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <TitleHeader
          overline={t('onboarding.overline')}
          title={t('onboarding.title')}
        />
        <LandscapeCard
          pathId="direction"
          aspectRatio={isShort ? 2.4 : 1.8}
          completionFlags={UNSTARTED_FLAGS}
        >
          <AppText role="heading" variant="subheading">
            {t('onboarding.assessmentTitle')}
          </AppText>
          <AppText tone="secondary">
            {t('onboarding.assessmentMessage')}
          </AppText>
        </LandscapeCard>
        <ReminderCard variant="onboarding" />
        <View style={styles.note}>
          <AppText variant="label" tone="secondary">
            {t('onboarding.backupNote')}
          </AppText>
          <TextButton
            label={t('onboarding.restore')}
            icon="download-outline"
            onPress={() => navigation.navigate('Restore')}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md },
  note: { paddingHorizontal: SPACING.xs },
});
