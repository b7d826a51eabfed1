import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { DoubleTapGuard } from '../../components/common/DoubleTapGuard';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { MissCard } from '../../components/practice/MissCard';
import { RoundResult } from '../../components/practice/RoundResult';
import { PRACTICE_ITEMS } from '../../content/practiceCatalogue';
import type { RoundSummary } from '../../domain/practiceSummary';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { StoredPracticeProgress } from './StoredPracticeProgress';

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
  const ButtonLayout = useIsShortScreen() ? ButtonRow : Fragment;

  return (
    <Screen
      header={<NavigationHeader dismissIcon="close" />}
      footer={
        <>
          {saveError}
          <DoubleTapGuard actionKey="summary">
            <ButtonLayout>
              <Button label={t('summary.restart')} onPress={onRestart} />
              <Button
                label={t('common:done')}
                variant="secondary"
                onPress={navigation.goBack}
              />
            </ButtonLayout>
          </DoubleTapGuard>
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
        <StoredPracticeProgress items={PRACTICE_ITEMS} />
      </ScreenScrollView>
    </Screen>
  );
}
