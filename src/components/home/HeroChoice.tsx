import type { ReactNode } from 'react';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

export interface Choice {
  label: string;
  onPress: () => void;
}

interface Props {
  title: string;
  primary: Choice;
  secondary: Choice;
}

/** The hero's body when there is no next session. */
export function HeroChoice({ title, primary, secondary }: Props): ReactNode {
  return (
    <>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      <ButtonRow>
        <Button {...primary} isSmall />
        <Button {...secondary} variant="secondary" isSmall />
      </ButtonRow>
    </>
  );
}
