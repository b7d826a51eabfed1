import { formatCountdown, getBreathPhase } from './breathing';

test.each([
  [0, 'inhale', 4],
  [3.5, 'inhale', 0.5],
  [4, 'exhale', 6],
  [9.5, 'exhale', 0.5],
  [10, 'inhale', 4],
  [57, 'exhale', 3],
])(
  'at %d s the phase is %s with %d s left',
  (elapsed, name, remainingSeconds) => {
    expect(getBreathPhase(elapsed)).toEqual({ name, remainingSeconds });
  }
);

test.each([
  [5, '0:05'],
  [60, '1:00'],
  [90, '1:30'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
