import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../common/ConfirmSheet';
import { TextField } from '../common/TextField';

interface Props {
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function DeleteAllSheet({ onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation('data');
  const [isKeywordTyped, setIsKeywordTyped] = useState(false);
  return (
    <ConfirmSheet
      title={t('deleteAll.confirmTitle')}
      message={t('deleteAll.confirmMessage')}
      failureMessage={t('deleteAll.failed')}
      isConfirmDisabled={!isKeywordTyped}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <KeywordField onMatchChange={setIsKeywordTyped} />
    </ConfirmSheet>
  );
}

/** Holds its own text: props reach a sheet's portal a render late, which moves the caret. */
function KeywordField({
  onMatchChange,
}: {
  onMatchChange: (isMatch: boolean) => void;
}): ReactNode {
  const { t } = useTranslation('data');
  const [text, setText] = useState('');
  const keyword = t('deleteAll.keyword');

  function handleChangeText(nextText: string): void {
    setText(nextText);
    onMatchChange(nextText.trim() === keyword);
  }

  return (
    <TextField
      label={t('deleteAll.keywordLabel', { keyword })}
      multiline={false}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      value={text}
      onChangeText={handleChangeText}
    />
  );
}
