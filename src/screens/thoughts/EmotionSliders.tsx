import { useSelector } from '@tanstack/react-form';
import { useCallback, type ComponentType, type ReactNode } from 'react';

import type { EmotionSliderProps } from '../../components/thoughts/IntensitySlider';
import type { Emotion } from '../../domain/thoughtRecord';
import { replaceEmotion } from '../../domain/thoughtRecordEmotions';
import type { EditorFieldProps } from './LongTextField';

interface Props extends Pick<EditorFieldProps, 'form'> {
  Slider: ComponentType<EmotionSliderProps>;
}

/** Renders one `Slider` for each emotion of the form. */
export function EmotionSliders({ form, Slider }: Props): ReactNode {
  const emotions = useSelector(form.store, state => state.values.emotions);

  // Stable, so that a drag does not re-render the sliders of other emotions.
  const handleChange = useCallback(
    (emotion: Emotion) =>
      form.setFieldValue('emotions', current =>
        replaceEmotion(current, emotion)
      ),
    [form]
  );

  return emotions.map(emotion => (
    <Slider key={emotion.name} emotion={emotion} onChange={handleChange} />
  ));
}
