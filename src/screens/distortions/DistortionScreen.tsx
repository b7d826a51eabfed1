import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { TextButton } from '../../components/common/TextButton';
import { DistortionIntro } from '../../components/distortions/DistortionIntro';
import { DistortionLesson } from '../../components/distortions/DistortionLesson';
import { DistortionLinkCard } from '../../components/distortions/DistortionLinkCard';
import { DistortionPageFrame } from '../../components/distortions/DistortionPageFrame';
import { LeadParagraph } from '../../components/distortions/LeadParagraph';
import { PageSection } from '../../components/distortions/PageSection';
import { SessionLinkCard } from '../../components/distortions/SessionLinkCard';
import { QuoteCard } from '../../components/quotes/QuoteCard';
import { getDistortion } from '../../content/distortions';
import { getSession } from '../../content/paths';
import { getQuote } from '../../content/quoteCatalogue';
import type { StackScreenProps } from '../../navigation/routes';
import { DISTORTION_ACCENTS } from '../../theme/accents';
import { StoredPracticeProgress } from '../practice/StoredPracticeProgress';
import { DistortionUsage } from './DistortionUsage';

export function DistortionScreen({
  navigation,
  route,
}: StackScreenProps<'Distortion'>): ReactNode {
  const { t } = useTranslation(['distortions', 'common']);
  const { distortionId } = route.params;
  const distortion = getDistortion(distortionId);
  const { confusedWith, sessionId } = distortion;

  function openLookAlike(): void {
    // Unlike `navigate`, `push` would add a second screen on a double tap.
    if (!navigation.isFocused()) return;
    navigation.push('Distortion', { distortionId: confusedWith.distortionId });
  }

  return (
    <DistortionPageFrame
      title={distortion.name}
      accent={DISTORTION_ACCENTS[distortionId]}
      footer={
        <Button
          label={t('useInRecord')}
          onPress={() =>
            navigation.navigate('ThoughtRecordEditor', { distortionId })
          }
        />
      }
    >
      <DistortionIntro distortion={distortion} />
      <DistortionLesson distortion={distortion} />
      <PageSection title={t('whenTrue')}>
        <View>
          <LeadParagraph text={distortion.whenTrue} />
          <TextButton
            label={t('common:getHelp')}
            icon="help-buoy-outline"
            onPress={() => navigation.navigate('Help')}
            style={styles.link}
          />
        </View>
      </PageSection>
      <DistortionLinkCard
        distortion={getDistortion(confusedWith.distortionId)}
        overline={t('confusedWith')}
        description={confusedWith.difference}
        onPress={openLookAlike}
      />
      <PageSection title={t('goFurther')}>
        <QuoteCard quote={getQuote(distortion.quoteId)} />
        <SessionLinkCard
          session={getSession(sessionId)}
          onPress={() => navigation.navigate('SessionPlayer', { sessionId })}
        />
      </PageSection>
      <PageSection title={t('usage.title')}>
        <DistortionUsage distortionId={distortionId} />
        <StoredPracticeProgress items={distortion.practiceItems} />
        <Button
          label={t('practise')}
          variant="secondary"
          onPress={() => navigation.navigate('Practice', { distortionId })}
        />
      </PageSection>
    </DistortionPageFrame>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
