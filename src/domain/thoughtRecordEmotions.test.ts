import {
  clampIntensity,
  findStrongestEmotion,
  getIntensityChange,
  selectEmotions,
} from './thoughtRecordEmotions';

const ANGRY = { name: 'Angry', before: 80, after: 35 };
const HURT = { name: 'Hurt', before: 40, after: null };

describe('selectEmotions', () => {
  test('starts a new emotion at 50 with no re-rating', () => {
    expect(selectEmotions([], ['Sad'])).toEqual([
      { name: 'Sad', before: 50, after: null },
    ]);
  });

  test('keeps the ratings of an emotion that stays selected', () => {
    expect(selectEmotions([HURT, ANGRY], ['Angry'])).toEqual([ANGRY]);
  });

  test('merges names that differ in case or surrounding whitespace', () => {
    expect(selectEmotions([ANGRY], ['Angry', ' angry '])).toEqual([ANGRY]);
  });
});

test.each([
  [-5, 0],
  [0, 0],
  [34.6, 35],
  [100, 100],
  [140, 100],
])('clamps intensity %d to %d', (intensity, expected) => {
  expect(clampIntensity(intensity)).toBe(expected);
});

test('finds the strongest emotion by its first rating', () => {
  expect(findStrongestEmotion([HURT, ANGRY])).toEqual(ANGRY);
});

test.each([
  [[null, null], 'unrated'],
  [[50, null], 'unchanged'],
  [[0, 50], 'decreased'],
  [[70, 50], 'increased'],
  [[20, 70], 'mixed'],
])('classifies re-ratings %j of 50 as %s', (afterValues, expected) => {
  const emotions = afterValues.map(after => ({ before: 50, after }));

  expect(getIntensityChange(emotions)).toBe(expected);
});
