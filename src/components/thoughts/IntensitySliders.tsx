import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Emotion } from '../../domain/thoughtRecord';
import {
  clampIntensity,
  replaceEmotion,
} from '../../domain/thoughtRecordEmotions';
import { LabelledSlider } from '../common/LabelledSlider';

interface Props {
  emotions: readonly Emotion[];
  onChange: (emotions: Emotion[]) => void;
}

/** Sets the `before` of each emotion. */
export function IntensitySliders({ emotions, onChange }: Props): ReactNode {
  const { t } = useTranslation('thoughts');

  function rateEmotion(emotion: Emotion, before: number): void {
    onChange(replaceEmotion(emotions, { ...emotion, before }));
  }

  return emotions.map(emotion => (
    <LabelledSlider
      key={emotion.name}
      label={emotion.name}
      accessibilityLabel={t('intensity.before', emotion)}
      value={emotion.before}
      valueText={String(emotion.before)}
      accent="orange"
      onChange={value => rateEmotion(emotion, clampIntensity(value))}
    />
  ));
}
