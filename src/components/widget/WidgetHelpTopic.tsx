import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { widget } from '../../locales/en/widget';
import type { AccentName } from '../../theme/colors';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { TitledParagraph } from '../common/TitledParagraph';
import { WIDGET_PLATFORM } from './widgetPlatform';

interface Props {
  topic: keyof typeof widget.help.topics;
  icon: IconName;
  accent: AccentName;
}

export function WidgetHelpTopic({ topic, icon, accent }: Props): ReactNode {
  const { t } = useTranslation('widget');
  return (
    <TitledParagraph
      text={{
        title: t(`help.topics.${topic}.title`),
        body: t(`help.topics.${topic}.${WIDGET_PLATFORM}`),
      }}
      leading={<IconTile icon={icon} accent={accent} />}
    />
  );
}
