import { countCodePoints, deduplicateLabels, isBlank, trimText } from './text';

test('counts a surrogate pair as one code point', () => {
  expect(countCodePoints('a🙂é')).toBe(3);
});

test.each(['', ' \n\t', '\u00A0', ' \0 '])('treats %j as blank', text => {
  expect(isBlank(text)).toBe(true);
});

test('removes NUL characters inside text', () => {
  expect(trimText('before\0after')).toBe('beforeafter');
});

test('deduplicates labels without case or surrounding whitespace', () => {
  expect(deduplicateLabels(['Work', ' work ', '', ' Gym'])).toEqual([
    'Work',
    'Gym',
  ]);
});
