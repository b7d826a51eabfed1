import { useTranslation } from 'react-i18next';

import { LABEL_LIMIT, LONG_TEXT_LIMIT } from '../../domain/text';
import type { ThoughtRecordForm } from '../../domain/thoughtRecord';
import type { ValidatedFieldName } from '../../domain/thoughtRecordForm';
import { useLimitError } from '../../hooks/useLimitError';

/** Returns `getErrorMessage`, which gives the message for a field that failed validation. */
export function useFieldErrorMessage(): (
  name: ValidatedFieldName,
  form: ThoughtRecordForm
) => string | undefined {
  const { t } = useTranslation('thoughts');
  const getLimitError = useLimitError();
  return (name, form) => {
    switch (name) {
      case 'emotions':
        return t('required.emotions');
      case 'pendingEmotionName':
        return getLimitError(form[name], LABEL_LIMIT);
      case 'evidenceFor':
      case 'evidenceAgainst':
        return getLimitError(form[name], LONG_TEXT_LIMIT);
      default:
        return (
          getLimitError(form[name], LONG_TEXT_LIMIT) ?? t(`required.${name}`)
        );
    }
  };
}
