import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CharacterCounter } from '../../components/common/CharacterCounter';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { DraftNotice } from '../../components/common/DraftNotice';
import { FieldError } from '../../components/common/FieldError';
import { FreeTextInput } from '../../components/common/FreeTextInput';
import { InlineError } from '../../components/common/InlineError';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { JournalEditorHeader } from '../../components/journal/JournalEditorHeader';
import { PromptField } from '../../components/journal/PromptField';
import { getDailyJournalPrompt } from '../../content/journalPromptCatalogue';
import { LONG_TEXT_LIMIT } from '../../domain/text';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme/layout';
import {
  useJournalEditor,
  type JournalEditorOptions,
} from './useJournalEditor';

export function JournalEditor(props: JournalEditorOptions): ReactNode {
  const { record, draftForm } = props.editorState;
  const { t } = useTranslation(['journal', 'common']);
  const today = useToday();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { form, save, deleteEntry, discardDraft, getErrorMessage } =
    useJournalEditor(props);

  // The fields can be many screens long, so their messages stay in the footer.
  const validationStatus = (
    <form.Subscribe>
      {({ values, submissionAttempts }) => {
        const message = getErrorMessage(values, submissionAttempts > 0);
        return message ? (
          <FieldError message={message} />
        ) : (
          <CharacterCounter text={values.body} limit={LONG_TEXT_LIMIT} />
        );
      }}
    </form.Subscribe>
  );

  return (
    <Screen
      header={
        <JournalEditorHeader
          date={record?.localDate ?? today}
          onSave={save.runTask}
          onDelete={record && (() => setIsConfirmingDelete(true))}
        />
      }
      footer={
        <>
          {validationStatus}
          {save.hasFailed && (
            <InlineError
              message={t('common:saveFailed')}
              onRetry={save.retryTask}
            />
          )}
        </>
      }
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        {draftForm && <DraftNotice onDiscard={discardDraft} />}
        <form.Field name="prompt">
          {field => (
            <PromptField
              prompt={field.state.value}
              dailyPrompt={getDailyJournalPrompt(today)}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
        <form.Field name="title">
          {field => (
            <FreeTextInput
              variant="heading"
              aria-label={t('editor.titleLabel')}
              placeholder={t('editor.titleLabel')}
              submitBehavior="blurAndSubmit"
              returnKeyType="done"
              value={field.state.value}
              onChangeText={field.handleChange}
              style={styles.title}
            />
          )}
        </form.Field>
        <form.Field name="body">
          {field => (
            <FreeTextInput
              variant="reading"
              aria-label={t('editor.bodyLabel')}
              placeholder={t('editor.bodyPlaceholder')}
              autoFocus={!record && !draftForm}
              value={field.state.value}
              onChangeText={field.handleChange}
              style={styles.body}
            />
          )}
        </form.Field>
      </ScreenScrollView>
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('editor.deleteTitle')}
          onConfirm={deleteEntry}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  title: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  body: { flexGrow: 1, minHeight: 120 },
});
