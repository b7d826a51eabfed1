import { getTagSuggestions, rankTags } from './moodTags';

test('suggests recent custom tags after the bundled ones', () => {
  expect(getTagSuggestions(['Work'], ['Guitar', 'work'])).toEqual([
    'Work',
    'Guitar',
  ]);
});

test('suggests at most six custom tags', () => {
  expect(getTagSuggestions([], [...'abcdefgh']).join('')).toBe('abcdef');
});

test('merges the spellings of a tag under the most frequent one', () => {
  const tagCounts = [
    { tag: ' ÉCOLE ', count: 1 },
    { tag: 'Work', count: 3 },
    { tag: 'école', count: 3 },
  ];

  expect(rankTags(tagCounts)).toEqual([
    { tag: 'école', count: 4 },
    { tag: 'Work', count: 3 },
  ]);
});

test('keeps the five most frequent tags', () => {
  const tagCounts = [...'abcdef'].map((tag, index) => ({
    tag,
    count: index + 1,
  }));

  expect(rankTags(tagCounts).map(({ tag }) => tag)).toEqual([...'fedcb']);
});
