import fc from 'fast-check';

import { findMatchRanges, normaliseText, parseSearchWords } from './search';

function findMatches(text, query) {
  return findMatchRanges(text, parseSearchWords(query)).map(({ start, end }) =>
    text.slice(start, end)
  );
}

test.each([
  ['cafe', 'The Café', ['Café']],
  ['cafe', 'cafe\u0301 open', ['cafe\u0301']],
  ['open', 'cafe\u0301 🙂 open', ['open']],
  ['CAFÉ', 'cafe', ['cafe']],
  ["can't", 'I can’t go', ['can’t']],
  ['istanbul', 'In İstanbul', ['İstanbul']],
  ['οδοσ', 'ΟΔΌΣ', ['ΟΔΌΣ']],
  ['🙂', 'Fine 🙂 today', ['🙂']],
  ['dad call', 'call Dad', ['call', 'Dad']],
  ['work king', 'working', ['working']],
  ['か', 'が', []],
  ['कल', 'काल', []],
])('matches %j in %j as %j', (query, text, matches) => {
  expect(findMatches(text, query)).toEqual(matches);
});

test('highlights the original characters after any prefix', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), prefix => {
      expect(findMatches(`${prefix} Zébra`, 'zebra')).toEqual(['Zébra']);
    }),
    { seed: 1, numRuns: 2_000 }
  );
});

test('normalises composed and decomposed text alike', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(normaliseText(text.normalize('NFD'))).toBe(
        normaliseText(text.normalize('NFC'))
      );
    }),
    { seed: 1 }
  );
});
