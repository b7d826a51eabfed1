import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { HomeHeader } from '../../components/home/HomeHeader';
import { ShortcutGrid } from '../../components/home/ShortcutGrid';
import { QuoteCard } from '../../components/quotes/QuoteCard';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/layout';
import { MoodCheckInCard } from '../mood/MoodCheckInCard';
import { useQuoteOfTheDay } from '../quotes/useQuoteOfTheDay';
import { HomeHero } from './HomeHero';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation('quotes');
  const { today, hour } = useAppSelector(state => state.localTime);
  const quote = useQuoteOfTheDay();

  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <HomeHeader
          today={today}
          hour={hour}
          onOpenHelp={() => navigation.navigate('Help')}
          onOpenSettings={() => navigation.navigate('Settings')}
        />
        <HomeHero />
        <MoodCheckInCard />
        <ShortcutGrid
          handlers={{
            reframe: () => navigation.navigate('ThoughtRecordEditor'),
            coolDown: () => navigation.navigate('CoolDown'),
            write: () => navigation.navigate('JournalEditor'),
            distortions: () =>
              navigation.navigate('Thoughts', { section: 'distortions' }),
          }}
        />
        <QuoteCard
          quote={quote}
          overline={t('overline')}
          isDense
          onPress={() => navigation.navigate('Quote')}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
