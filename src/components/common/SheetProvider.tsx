import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useReducer, type ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../../theme/layout';
import { AdjustSheetCountContext, IsSheetOpenContext } from './sheetContexts';

/** Hosts sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [sheetCount, adjustSheetCount] = useReducer(
    (count: number, change: number) => count + change,
    0
  );
  const isSheetOpen = sheetCount > 0;
  return (
    <AdjustSheetCountContext value={adjustSheetCount}>
      <IsSheetOpenContext value={isSheetOpen}>
        <BottomSheetModalProvider>
          <View
            aria-hidden={isSheetOpen}
            collapsable={false}
            style={layoutStyles.fill}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
      </IsSheetOpenContext>
    </AdjustSheetCountContext>
  );
}
