import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

// A drag that starts vertically scrolls the screen instead.
const DRAG_THRESHOLD = 8;

const HOLD_DURATION_MS = 300;

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  /** The spoken summary of the chart. */
  summary: string;
  /** The spoken description of the selected value. */
  valueText: string;
  /** Called for a tap or a hold, and throughout a horizontal drag. */
  onTouch: (x: number, y: number) => void;
  /** Called when a screen reader moves to the next or the previous value. */
  onStep: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Makes a chart's values selectable by touch and by screen reader. */
export function ChartSurface({
  summary,
  valueText,
  onTouch,
  onStep,
  children,
}: Props): ReactNode {
  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x, y }) => onTouch(x, y));
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .onStart(({ x, y }) => onTouch(x, y));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x, y }) => onTouch(x, y));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(tap, hold, drag)}>
      <View
        accessible
        // role="slider" does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={valueText}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      >
        <View style={styles.content}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
});
