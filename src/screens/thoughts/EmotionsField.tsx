import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { FieldError } from '../../components/common/FieldError';
import { FieldLabel } from '../../components/common/FieldLabel';
import { EmotionPicker } from '../../components/thoughts/EmotionPicker';
import { IntensitySlider } from '../../components/thoughts/IntensitySlider';
import { selectEmotions } from '../../domain/thoughtRecordEmotions';
import { SPACING } from '../../theme/layout';
import { EmotionSliders } from './EmotionSliders';
import type { EditorFieldProps } from './LongTextField';

export function EmotionsField({
  form,
  registerFields,
}: EditorFieldProps): ReactNode {
  const { t } = useTranslation('thoughts');
  // The chips subscribe to the names only, so a slider drag does not re-render them.
  const selectedNames = useSelector(
    form.store,
    state => state.values.emotions.map(emotion => emotion.name),
    { compare: shallowEqual }
  );

  function handleChangeSelection(names: string[]): void {
    form.setFieldValue('emotions', emotions => selectEmotions(emotions, names));
  }

  return (
    <View
      ref={registerFields('emotions', 'pendingEmotionName')}
      collapsable={false}
      style={styles.field}
    >
      <FieldLabel label={t('labels.emotions')} hint={t('hints.emotions')} />
      <form.Field name="pendingEmotionName">
        {({ state, handleChange }) => (
          <EmotionPicker
            selectedLabels={selectedNames}
            onChangeSelection={handleChangeSelection}
            pendingLabel={state.value}
            onChangePendingLabel={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="emotions">
        {({ state }) =>
          state.meta.isValid ? (
            <EmotionSliders form={form} Slider={IntensitySlider} />
          ) : (
            <FieldError message={t('required.emotions')} />
          )
        }
      </form.Field>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
