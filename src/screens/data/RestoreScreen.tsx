import type { ReactNode } from 'react';

import { NavigationHeader } from '../../components/common/NavigationHeader';
import { Screen } from '../../components/common/Screen';

// TODO: placeholder.
export function RestoreScreen(): ReactNode {
  return <Screen header={<NavigationHeader title="Restore" />}>{null}</Screen>;
}
