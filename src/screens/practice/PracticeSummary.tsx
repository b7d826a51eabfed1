import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { MissCard } from '../../components/practice/MissCard';
import { RoundResult } from '../../components/practice/RoundResult';
import { PRACTICE_ITEMS } from '../../content/practiceCatalogue';
import type { RoundSummary } from '../../domain/practiceSummary';
import { DURATIONS } from '../../theme/layout';
import { PracticeRecord } from './PracticeRecord';

interface Props {
  summary: RoundSummary;
  saveError: ReactNode;
  onRestart: () => void;
}

export function PracticeSummary({
  summary,
  saveError,
  onRestart,
}: Props): ReactNode {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useNavigation();
  const [canClose, setCanClose] = useState(false);

  // "Done" takes the position of the button that opened the summary, so a double
  // tap on that button would close the summary unread.
  useEffect(() => {
    const timeout = setTimeout(() => setCanClose(true), DURATIONS.long);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Screen
      header={<NavigationHeader dismissIcon="close" />}
      footer={
        <>
          {saveError}
          <Button label={t('summary.restart')} onPress={onRestart} />
          <View style={!canClose && styles.inert}>
            <Button
              label={t('common:done')}
              variant="secondary"
              onPress={navigation.goBack}
            />
          </View>
        </>
      }
    >
      <ScreenScrollView>
        <RoundResult summary={summary} />
        {summary.misses.map(miss => (
          <MissCard
            key={miss.distortionId}
            miss={miss}
            onOpen={distortionId =>
              navigation.navigate('Distortion', { distortionId })
            }
          />
        ))}
        <PracticeRecord items={PRACTICE_ITEMS} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
