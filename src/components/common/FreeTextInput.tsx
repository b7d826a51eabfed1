import type { ReactNode } from 'react';

import { useCrisisCheck } from '../../hooks/useCrisisCheck';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

/** The input for anything that the user writes. Its text is checked for crisis terms. */
export function FreeTextInput(props: AppTextInputProps): ReactNode {
  useCrisisCheck(props.value);
  return <AppTextInput multiline {...props} />;
}
