import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { settleApp } from './settleApp';
import { pressButton, pressTab, waitUntilIdle } from './userActions';

/** Saves a check-in from Home, and waits for the sheet to close. */
export async function saveCheckIn(moodName) {
  await pressTab('Home');
  await pressButton(moodName);
  await pressButton('Save check-in');
  await waitUntilIdle();
}

/** `sectionName` is `Activity` or `Mood`. */
export async function openProgress(sectionName) {
  await pressTab('Progress');
  await pressTab(sectionName);
}

/** Deletes the check-in whose card in the mood history matches `name`. */
export async function deleteCheckIn(name) {
  await pressButton(name);
  await pressButton('Delete check-in');
  await pressButton('Delete');
  await waitUntilIdle();
}

/** Returns the mood chart or the heat map, whichever is on screen. */
export function getChart() {
  return screen.getByRole('adjustable');
}

export async function tapChart(x, y) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('chart-tap'), [
      { state: State.ACTIVE, x, y },
    ])
  );
  await settleApp();
}

/** Sends a screen reader's `increment` or `decrement` action. */
export async function stepChart(actionName) {
  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });
  await settleApp();
}
