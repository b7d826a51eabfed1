import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../components/home/HeroCard';
import { HeroChoice } from '../../components/home/HeroChoice';
import { getPath } from '../../content/paths';
import type { AssessmentStatus } from '../../domain/assessment';

interface Props {
  assessment: AssessmentStatus;
  badge: ReactNode;
}

/** The hero while no path is active. */
export function StartHero({
  assessment: { latestResult, hasDraft },
  badge,
}: Props): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const pathsChoice = {
    label: t('start.pickPath'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Paths' }),
  };

  if (latestResult && !hasDraft) {
    const { id: resultId, recommendedPathId } = latestResult;
    const { shortTitle } = getPath(recommendedPathId);
    return (
      <HeroCard pathId={recommendedPathId} badge={badge}>
        <HeroChoice
          title={t('start.recommendedTitle', { shortTitle })}
          primary={{
            label: t('seeResults'),
            onPress: () => navigation.navigate('Results', { resultId }),
          }}
          secondary={pathsChoice}
        />
      </HeroCard>
    );
  }
  return (
    <HeroCard badge={badge}>
      <HeroChoice
        title={t(hasDraft ? 'start.unfinishedTitle' : 'start.title')}
        primary={{
          label: t(hasDraft ? 'continue' : 'start.action'),
          onPress: () => navigation.navigate('Assessment'),
        }}
        secondary={pathsChoice}
      />
    </HeroCard>
  );
}
