import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, settleApp } from './settleApp';

// Longer than every debounce, and than a sheet's closing animation.
const IDLE_MS = 1_000;

export async function pressElement(element) {
  fireEvent.press(element);
  await settleApp();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export function pressCheckbox(name) {
  return pressElement(screen.getByRole('checkbox', { name }));
}

export function pressRadio(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

/** Replaces the text of the field named `label`. No debounce elapses. */
export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export function waitUntilIdle() {
  return advanceTime(IDLE_MS);
}
