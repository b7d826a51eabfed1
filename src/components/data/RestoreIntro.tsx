import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { TitleHeader } from '../common/TitleHeader';
import { RestoreIllustration } from './RestoreIllustration';

const ROWS = [
  { name: 'file', icon: 'folder-open', accent: 'gold' },
  { name: 'preview', icon: 'eye', accent: 'blue' },
  { name: 'merge', icon: 'shield-checkmark', accent: 'green' },
] as const;

export function RestoreIntro(): ReactNode {
  const { t } = useTranslation('data');
  const isShortScreen = useIsShortScreen();
  return (
    <>
      <TitleHeader
        overline={t('restore.overline')}
        title={t('restore.title')}
      />
      {!isShortScreen && <RestoreIllustration />}
      <RowGroup>
        {ROWS.map(({ name, icon, accent }) => (
          <ListRow
            key={name}
            title={t(`intro.${name}.title`)}
            subtitle={t(`intro.${name}.message`)}
            leading={<IconTile icon={icon} accent={accent} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
