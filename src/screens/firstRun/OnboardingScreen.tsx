import type { ReactNode } from 'react';

import { NavigationHeader } from '../../components/common/NavigationHeader';
import { Screen } from '../../components/common/Screen';

// TODO: placeholder.
export function OnboardingScreen(): ReactNode {
  return (
    <Screen header={<NavigationHeader title="Onboarding" />}>{null}</Screen>
  );
}
