import type { ReactNode } from 'react';

import { NavigationHeader } from '../../components/common/NavigationHeader';
import { Screen } from '../../components/common/Screen';

// TODO: placeholder.
export function FavouritesScreen(): ReactNode {
  return (
    <Screen header={<NavigationHeader title="Favourites" />}>{null}</Screen>
  );
}
