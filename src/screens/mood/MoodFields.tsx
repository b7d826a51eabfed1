import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { LabelPicker } from '../../components/common/LabelPicker';
import { MoodNoteField } from '../../components/mood/MoodNoteField';
import { MoodPicker } from '../../components/mood/MoodPicker';
import bundledTags from '../../content/moodTags.json';
import { getTagSuggestions } from '../../domain/moodTags';
import { SPACING } from '../../theme/layout';
import type { MoodFormApi } from './useMoodEditor';

interface Props {
  form: MoodFormApi;
  recentTags: readonly string[];
}

export function MoodFields({ form, recentTags }: Props): ReactNode {
  const { t } = useTranslation('mood');
  const suggestions = getTagSuggestions(bundledTags, recentTags);
  return (
    <>
      <form.Field name="mood">
        {field => (
          <MoodPicker
            selectedMood={field.state.value}
            onSelect={field.handleChange}
          />
        )}
      </form.Field>
      <View style={styles.tags}>
        <AppText role="heading" variant="bodySemibold">
          {t('editor.tagsTitle')}
        </AppText>
        <form.Field name="tags">
          {tagsField => (
            <form.Field name="pendingTag">
              {pendingField => (
                <LabelPicker
                  suggestions={suggestions}
                  selectedLabels={tagsField.state.value}
                  onChangeSelection={tagsField.handleChange}
                  fieldLabel={t('editor.ownTagLabel')}
                  pendingLabel={pendingField.state.value}
                  onChangePendingLabel={pendingField.handleChange}
                />
              )}
            </form.Field>
          )}
        </form.Field>
      </View>
      <form.Field name="note">
        {field => (
          <MoodNoteField
            note={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
    </>
  );
}

const styles = StyleSheet.create({
  tags: { gap: SPACING.xs, marginTop: SPACING.xs },
});
