import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  CountdownCircleTimer,
  type ColorFormat,
} from 'react-native-countdown-circle-timer';

import { getBreathPhase } from '../../domain/breathing';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { BreathingCircle } from './BreathingCircle';
import { BreathingCue } from './BreathingCue';
import type { Breathing } from './useBreathing';

const MAX_HEIGHT_FRACTION = 0.38;

// The ring moves less than a point in this time. The default renders on every frame.
const UPDATE_INTERVAL_SECONDS = 0.05;

interface Props {
  seconds: number;
  breathing: Breathing;
}

function KeepAwake(): null {
  // On Android, deactivation rejects if the activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function BreathingTimer({ seconds, breathing }: Props): ReactNode {
  const { colors, accents } = useTheme();
  const { height } = useWindowDimensions();
  const [width, handleLayout] = useLayoutWidth();
  const isRunning = breathing.status === 'running';

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {isRunning && <KeepAwake />}
      {width > 0 && (
        <CountdownCircleTimer
          key={breathing.timerKey}
          isPlaying={isRunning}
          duration={seconds}
          updateInterval={UPDATE_INTERVAL_SECONDS}
          size={Math.floor(Math.min(width, height * MAX_HEIGHT_FRACTION))}
          strokeWidth={5}
          colors={accents.teal.fill as ColorFormat}
          trailColor={colors.track as ColorFormat}
          onComplete={breathing.finishTimer}
        >
          {({ elapsedTime, remainingTime }) => {
            const phase = getBreathPhase(elapsedTime);
            // The timer renders its end once before `onComplete` changes the status.
            const status = remainingTime === 0 ? 'finished' : breathing.status;
            return (
              <>
                <BreathingCircle
                  phase={phase}
                  isRunning={status === 'running'}
                />
                <BreathingCue
                  status={status}
                  phaseName={phase.name}
                  remainingSeconds={remainingTime}
                />
              </>
            );
          }}
        </CountdownCircleTimer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACING.sm,
  },
});
