import { hasLockTimedOut } from './lockTimeout';

test.each([
  ['59.999 s', false, { wallMs: 59_999, monotonicMs: 59_999 }],
  ['60 s', true, { wallMs: 60_000, monotonicMs: 60_000 }],
  ['60 s of device sleep', true, { wallMs: 60_000, monotonicMs: 0 }],
  ['the wall clock moves backward', true, { wallMs: -1, monotonicMs: 5_000 }],
  [
    '10 min with the wall clock set back by 9.5 min',
    true,
    { wallMs: 30_000, monotonicMs: 600_000 },
  ],
])('after %s, returns %s', (_description, expected, end) => {
  expect(hasLockTimedOut({ wallMs: 0, monotonicMs: 0 }, end)).toBe(expected);
});
