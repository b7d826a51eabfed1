import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { TextButton } from '../../components/common/TextButton';
import { CoolDownMessage } from '../../components/coolDown/CoolDownMessage';
import { BreathingButton } from '../../components/sessions/BreathingButton';
import { BreathingExercise } from '../../components/sessions/BreathingExercise';
import { DoubleTapGuard } from '../../components/common/DoubleTapGuard';
import { useBreathing } from '../../components/sessions/useBreathing';
import { COOL_DOWN_SECONDS } from '../../domain/breathing';
import type { StackScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';

export function CoolDownScreen({
  navigation,
}: StackScreenProps<'CoolDown'>): ReactNode {
  const { t } = useTranslation(['coolDown', 'common']);
  const breathing = useBreathing('running');
  const isFinished = breathing.status === 'finished';

  function startThoughtRecord(): void {
    // Without an unused id, the editor would resume an unrelated draft.
    navigation.replace('ThoughtRecordEditor', { recordId: randomUUID() });
  }

  const breathingButtons = (
    <ButtonRow>
      <BreathingButton breathing={breathing} />
      <Button label={t('continue')} onPress={breathing.finishTimer} />
    </ButtonRow>
  );

  const choiceButtons = (
    <>
      <Button label={t('choice.write')} onPress={startThoughtRecord} />
      <ButtonRow>
        <Button
          label={t('choice.again')}
          variant="secondary"
          onPress={breathing.startTimer}
        />
        <Button
          label={t('choice.stop')}
          variant="secondary"
          onPress={navigation.goBack}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      accent="teal"
      header={
        <NavigationHeader dismissIcon="close">
          <TextButton
            label={t('common:getHelp')}
            icon="help-buoy-outline"
            accent="teal"
            onPress={() => navigation.navigate('Help')}
            style={styles.helpButton}
          />
        </NavigationHeader>
      }
      footer={
        <DoubleTapGuard actionKey={isFinished ? 'choice' : 'breathing'}>
          {isFinished ? choiceButtons : breathingButtons}
        </DoubleTapGuard>
      }
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isFinished ? (
          <CoolDownMessage />
        ) : (
          <BreathingExercise
            overline={t('overline')}
            title={t('title')}
            instructions={t('instructions')}
            seconds={COOL_DOWN_SECONDS}
            breathing={breathing}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md },
  helpButton: { marginLeft: 'auto' },
});
