import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '../common/AppText';

interface Props extends ComponentProps<typeof AppText> {
  name: string;
}

const ZERO_WIDTH_SPACE = '\u200B';

/** Wraps `name` at a space, slash or hyphen. A single word shrinks to fit instead of breaking. */
export function DistortionName({ name, ...textProps }: Props): ReactNode {
  const isSingleWord = !/[ /-]/.test(name);
  return (
    <AppText
      adjustsFontSizeToFit={isSingleWord}
      numberOfLines={isSingleWord ? 1 : undefined}
      {...textProps}
    >
      {name.replace('/', `/${ZERO_WIDTH_SPACE}`)}
    </AppText>
  );
}
