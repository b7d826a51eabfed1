import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { CrisisCard } from '../../components/common/CrisisCard';
import { DraftNotice } from '../../components/common/DraftNotice';
import { FieldError } from '../../components/common/FieldError';
import { IconButton } from '../../components/common/IconButton';
import { InlineError } from '../../components/common/InlineError';
import { Sheet } from '../../components/common/Sheet';
import { useDateLabels } from '../../hooks/useDateLabels';
import { selectIsCrisisCardVisible } from '../../store/crisisCardSlice';
import { useAppSelector } from '../../store/hooks';
import { layoutStyles, SPACING } from '../../theme/layout';
import { MoodFields } from './MoodFields';
import { useMoodEditor, type MoodEditorOptions } from './useMoodEditor';

export function MoodEditor(props: MoodEditorOptions): ReactNode {
  const { record, draftForm, recentTags } = props.editorState;
  const { t } = useTranslation(['mood', 'common']);
  const { formatDateAndTime } = useDateLabels();
  const isCrisisCardVisible = useAppSelector(selectIsCrisisCardVisible);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { form, save, deleteEntry, discardDraft, getErrorMessage } =
    useMoodEditor(props);

  if (isConfirmingDelete) {
    return (
      <ConfirmSheet
        title={t('editor.deleteTitle')}
        onConfirm={deleteEntry}
        onClose={() => setIsConfirmingDelete(false)}
      />
    );
  }

  // Any field can be scrolled out of view, so a refused save is explained in the footer.
  const footer = (
    <>
      {isCrisisCardVisible && <CrisisCard />}
      <form.Subscribe
        selector={state =>
          state.submissionAttempts > 0 && getErrorMessage(state.values)
        }
      >
        {message => (message ? <FieldError message={message} /> : null)}
      </form.Subscribe>
      {save.hasFailed && (
        <InlineError
          message={t('common:saveFailed')}
          onRetry={save.retryTask}
        />
      )}
      <View style={layoutStyles.row}>
        {record && (
          <IconButton
            icon="trash-outline"
            label={t('editor.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
        <Button
          label={t('editor.save')}
          onPress={save.runTask}
          style={layoutStyles.fill}
        />
      </View>
    </>
  );

  return (
    <Sheet
      title={t(record ? 'editor.editTitle' : 'question')}
      footer={footer}
      onClose={props.onClose}
    >
      {record && (
        <AppText variant="label" tone="secondary" style={styles.date}>
          {formatDateAndTime(record.localDate, record.at)}
        </AppText>
      )}
      {draftForm && <DraftNotice onDiscard={discardDraft} />}
      <MoodFields form={form} recentTags={recentTags} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  date: { alignSelf: 'flex-start', marginTop: -SPACING.lg },
});
