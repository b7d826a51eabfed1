import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import EMOTION_NAMES from '../../content/emotions.json';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { LabelPicker } from '../common/LabelPicker';

// The full list would push the sliders below the first screen.
const COMMON_EMOTION_NAMES = EMOTION_NAMES.slice(0, 7);

type Props = Omit<
  ComponentProps<typeof LabelPicker>,
  'suggestions' | 'fieldLabel' | 'children'
>;

export function EmotionPicker(props: Props): ReactNode {
  const { t } = useTranslation('thoughts');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <LabelPicker
      suggestions={isExpanded ? EMOTION_NAMES : COMMON_EMOTION_NAMES}
      fieldLabel={t('labels.pendingEmotionName')}
      {...props}
    >
      {!isExpanded && (
        <Chip
          label={t('editor.moreEmotions')}
          accessibilityLabel={t('editor.moreEmotionsLabel')}
          leading={<Icon name="chevron-down" size={16} />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </LabelPicker>
  );
}
