import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { AboutHero } from '../../components/settings/AboutHero';
import { AboutParagraph } from '../../components/settings/AboutParagraph';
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
            <AboutParagraph
              text={privacy.storage}
              leading={<IconTile icon="phone-portrait" accent="blue" />}
            />
            <AboutParagraph
              text={privacy.account}
              leading={<IconTile icon="eye-off" accent="violet" />}
            />
            <AboutParagraph
              text={privacy.backup}
              leading={<IconTile icon="cloud-offline" accent="teal" />}
            />
          </Card>
        </SettingsSection>

        <SettingsSection title={content.title}>
          <Card>
            <AboutParagraph
              text={content.lessons}
              leading={<IconTile icon="trail-sign" accent="orange" />}
            />
            <AboutParagraph
              text={content.quotes}
              leading={<IconTile icon="book" accent="gold" />}
            />
          </Card>
        </SettingsSection>

        <SettingsSection title={credits.title}>
          <Card>
            <AboutParagraph text={credits.translators} />
            <AboutParagraph text={credits.transcribers} />
          </Card>
        </SettingsSection>

        <SettingsSection title={licences.title}>
          <Card>
            <AboutParagraph text={licences.fraunces} />
            <AboutParagraph text={licences.figtree} />
            <AboutParagraph text={licences.ionicons} />
          </Card>
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  );
}
