import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Distortion } from '../../domain/distortion';
import { DISTORTION_ACCENTS } from '../../theme/accents';
import { SPACING } from '../../theme/layout';
import { Chip, ChipGroup } from '../common/Chip';
import { ExplanationCard } from './ExplanationCard';
import { PageSection } from './PageSection';
import { QuestionList } from './QuestionList';
import { TechniqueCard } from './TechniqueCard';
import { WorkedExamples } from './WorkedExamples';

/** The sections that teach how to recognise and answer `distortion`. */
export function DistortionLesson({
  distortion,
}: {
  distortion: Distortion;
}): ReactNode {
  const { t } = useTranslation(['distortions', 'common']);
  const accent = DISTORTION_ACCENTS[distortion.id];
  return (
    <>
      <PageSection title={t('listenFor')}>
        <ChipGroup>
          {distortion.phrases.map(text => (
            <Chip
              key={text}
              label={t('common:quoted', { text })}
              accent={accent}
            />
          ))}
        </ChipGroup>
      </PageSection>
      <WorkedExamples examples={distortion.workedExamples} accent={accent} />
      <View style={styles.explanations}>
        <ExplanationCard
          icon="magnet-outline"
          accent={accent}
          title={t('whyTempting')}
          body={distortion.whyTempting}
        />
        <ExplanationCard
          icon="trending-down"
          accent={accent}
          title={t('cost')}
          body={distortion.cost}
        />
      </View>
      <PageSection title={t('moreQuestions')}>
        <QuestionList questions={distortion.moreQuestions} accent={accent} />
      </PageSection>
      <TechniqueCard technique={distortion.technique} accent={accent} />
    </>
  );
}

const styles = StyleSheet.create({
  explanations: { gap: SPACING.md, marginTop: SPACING.md },
});
