import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createExcerpt } from '../../domain/excerpt';
import { isBlank } from '../../domain/text';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../common/AppText';

interface Props {
  thought: string;
  variant: TextVariant;
  numberOfLines: number;
}

/** The start of `thought` in quotation marks. Renders nothing if it is blank. */
export function ThoughtExcerpt({ thought, ...textProps }: Props): ReactNode {
  const { t } = useTranslation();
  if (isBlank(thought)) return null;
  return (
    <AppText {...textProps}>
      {t('quoted', { text: createExcerpt(thought) })}
    </AppText>
  );
}
