import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { TitledParagraph } from '../../components/common/TitledParagraph';
import { AboutHero } from '../../components/settings/AboutHero';
import { SettingsSection } from '../../components/settings/SettingsSection';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation('about');
  const privacy = t('privacy', { returnObjects: true });
  const content = t('content', { returnObjects: true });
  const credits = t('credits', { returnObjects: true });
  const licences = t('licences', { returnObjects: true });

  return (
    <Screen header={<NavigationHeader title={t('title')} />}>
      <ScreenScrollView>
        <AboutHero version={Constants.expoConfig?.version} />

        <SettingsSection title={privacy.title}>
          <Card>
            <TitledParagraph
              text={privacy.storage}
              leading={<IconTile icon="phone-portrait" accent="blue" />}
            />
            <TitledParagraph
              text={privacy.account}
              leading={<IconTile icon="eye-off" accent="violet" />}
            />
            <TitledParagraph
              text={privacy.backup}
              leading={<IconTile icon="cloud-offline" accent="teal" />}
            />
          </Card>
        </SettingsSection>

        <SettingsSection title={content.title}>
          <Card>
            <TitledParagraph
              text={content.lessons}
              leading={<IconTile icon="trail-sign" accent="orange" />}
            />
            <TitledParagraph
              text={content.quotes}
              leading={<IconTile icon="book" accent="gold" />}
            />
          </Card>
        </SettingsSection>

        <SettingsSection title={credits.title}>
          <Card>
            <TitledParagraph text={credits.translators} />
            <TitledParagraph text={credits.transcribers} />
          </Card>
        </SettingsSection>

        <SettingsSection title={licences.title}>
          <Card>
            <TitledParagraph text={licences.fraunces} />
            <TitledParagraph text={licences.figtree} />
            <TitledParagraph text={licences.ionicons} />
          </Card>
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  );
}
