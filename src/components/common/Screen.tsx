import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactNode } from 'react';

import { selectIsCrisisCardVisible } from '../../store/crisisCardSlice';
import { useAppSelector } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';
import { CrisisCard } from './CrisisCard';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { IsSheetOpenContext } from './sheetContexts';

/** A navigator screen. While focused, it sets the status bar and shows the crisis card. */
export function Screen({ footer, ...frameProps }: ScreenFrameProps): ReactNode {
  const { colorScheme } = useTheme();
  const isFocused = useIsFocused();
  const isSheetOpen = use(IsSheetOpenContext);
  const hasCrisisCard =
    useAppSelector(selectIsCrisisCardVisible) && isFocused && !isSheetOpen;
  const hasDarkTop = colorScheme === 'dark' || frameProps.isFullBleed;

  return (
    <>
      {isFocused && <StatusBar style={hasDarkTop ? 'light' : 'dark'} />}
      <ScreenFrame
        {...frameProps}
        footer={
          (hasCrisisCard || footer) && (
            <>
              {hasCrisisCard && <CrisisCard />}
              {footer}
            </>
          )
        }
      />
    </>
  );
}
