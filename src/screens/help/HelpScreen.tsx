import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { Screen } from '../../components/common/Screen';
import { RegionSheet } from '../../components/help/RegionSheet';
import { UNLISTED_REGION_CODE } from '../../domain/helpRegion';
import { useUpdateSettingsMutation } from '../../store/settingsApi';
import { HelpContent } from './HelpContent';
import { useHelpRegion } from './useHelpRegion';

export function HelpScreen(): ReactNode {
  const { t } = useTranslation('help');
  const region = useHelpRegion();
  const [updateSettings] = useUpdateSettingsMutation();
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const regionCode = region?.code ?? UNLISTED_REGION_CODE;

  return (
    <Screen header={<NavigationHeader dismissIcon="close" />}>
      {/* A new region starts at the top, without the previous one's failed attempts. */}
      <HelpContent key={regionCode}>
        <ListRow
          title={region?.name ?? t('region.unlisted')}
          subtitle={t('region.change')}
          leading={<IconTile icon="earth" accent="violet" />}
          onPress={() => setIsChoosingRegion(true)}
        />
      </HelpContent>
      {isChoosingRegion && (
        <RegionSheet
          selectedCode={regionCode}
          onSelect={helpRegion => updateSettings({ helpRegion }).unwrap()}
          onClose={() => setIsChoosingRegion(false)}
        />
      )}
    </Screen>
  );
}
