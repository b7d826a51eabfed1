import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Emotion } from '../../domain/thoughtRecord';
import { clampIntensity } from '../../domain/thoughtRecordEmotions';
import { LabelledSlider } from '../common/LabelledSlider';

export interface EmotionSliderProps {
  emotion: Emotion;
  onChange: (emotion: Emotion) => void;
}

/** Sets the `before` of `emotion`. */
export const IntensitySlider = memo(function IntensitySlider({
  emotion,
  onChange,
}: EmotionSliderProps): ReactNode {
  const { t } = useTranslation('thoughts');
  return (
    <LabelledSlider
      label={emotion.name}
      accessibilityLabel={t('intensity.before', emotion)}
      value={emotion.before}
      valueText={String(emotion.before)}
      accent="orange"
      onChange={value =>
        onChange({ ...emotion, before: clampIntensity(value) })
      }
    />
  );
});
