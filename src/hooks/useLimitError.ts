import { useTranslation } from 'react-i18next';

import { countCodePoints } from '../domain/text';

/** Returns `getLimitError`, which says by how much `text` exceeds `limit`. */
export function useLimitError(): (
  text: string,
  limit: number
) => string | undefined {
  const { t } = useTranslation();
  return (text, limit) => {
    const count = countCodePoints(text) - limit;
    return count > 0
      ? t('characterLimit.exceeded', { count, limit })
      : undefined;
  };
}
