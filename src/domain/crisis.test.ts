import { countTermMatches, type CrisisTerms } from './crisis';

function createCounter(phrases: string[], terms: Partial<CrisisTerms> = {}) {
  return (text: string) =>
    countTermMatches(text, {
      topics: { example: phrases },
      harmlessPhrases: {},
      lists: {},
      variants: {},
      ignoredWords: [],
      ...terms,
    });
}

describe('tokenisation', () => {
  test('matches whole words only', () => {
    const countMatches = createCounter(['dead']);

    expect(countMatches('undead deadline')).toBe(0);
  });

  test.each([
    'CANT COPE',
    "can't cope",
    'can’t cope',
    'cant copé',
    'cant-cope',
    'cant  "cope"',
  ])('normalises %j', text => {
    const countMatches = createCounter(['cant cope']);

    expect(countMatches(text)).toBe(1);
  });

  test('replaces a variant with its spelling', () => {
    const countMatches = createCounter(['want to go'], {
      variants: { 'want to': ['wanna'] },
    });

    expect(countMatches('I wanna go')).toBe(1);
  });

  test('removes ignored words', () => {
    const countMatches = createCounter(['to go'], { ignoredWords: ['just'] });

    expect(countMatches('to just go')).toBe(1);
  });

  test('accepts a word that names an Object property', () => {
    const countMatches = createCounter(['red']);

    expect(countMatches('constructor')).toBe(0);
  });
});

describe('alternatives', () => {
  test.each([
    ['red car', 1],
    ['dark blue car', 1],
    ['blue car', 0],
  ])('counts %j as %i', (text, expected) => {
    const countMatches = createCounter(['red|dark_blue car']);

    expect(countMatches(text)).toBe(expected);
  });
});

describe('optional elements', () => {
  test.each([
    ['my car', 1],
    ['my old car', 1],
    ['my red car', 0],
  ])('counts %j as %i', (text, expected) => {
    const countMatches = createCounter(['my old|new? car']);

    expect(countMatches(text)).toBe(expected);
  });
});

describe('lists', () => {
  const lists = { colour: ['red', '@shade blue'], shade: ['dark|pale'] };

  test('matches a phrase of the list', () => {
    const countMatches = createCounter(['@colour car'], { lists });

    expect(countMatches('red car')).toBe(1);
  });

  test('resolves a nested list', () => {
    const countMatches = createCounter(['@colour car'], { lists });

    expect(countMatches('pale blue car')).toBe(1);
  });

  test('throws on an unknown list', () => {
    const countMatches = createCounter(['@size car']);

    expect(() => countMatches('car')).toThrow('Unknown list "@size"');
  });
});

describe('gaps', () => {
  const countMatches = createCounter(['red ... car']);

  test.each(['red car', 'red, old car', 'red 1 2 3 4 car'])(
    'skips up to four tokens in %j',
    text => {
      expect(countMatches(text)).toBe(1);
    }
  );

  test('does not skip five tokens', () => {
    expect(countMatches('red 1 2 3 4 5 car')).toBe(0);
  });

  test.each(['red. car', 'red! car', 'red? car', 'red\ncar'])(
    'does not span the sentences of %j',
    text => {
      expect(countMatches(text)).toBe(0);
    }
  );
});

describe('clause boundaries', () => {
  test.each([
    ['stop', 1],
    ['Well, stop; now', 1],
    ['well - stop... now', 1],
    ['stop now', 0],
    ['bus stop', 0],
  ])('counts %j as %i', (text, expected) => {
    const countMatches = createCounter(['# stop #']);

    expect(countMatches(text)).toBe(expected);
  });
});

describe('harmless phrases', () => {
  const countMatches = createCounter(['red car', 'red car park fire'], {
    harmlessPhrases: { example: ['car park'] },
  });

  test('excludes a match that ends inside a harmless phrase', () => {
    expect(countMatches('the red car park')).toBe(0);
  });

  test('counts a match that ends after the harmless phrase', () => {
    expect(countMatches('the red car park fire')).toBe(1);
  });

  test('counts a separate match in the same sentence', () => {
    expect(countMatches('a red car in the car park')).toBe(1);
  });
});

describe('match count', () => {
  test('counts each occurrence', () => {
    const countMatches = createCounter(['red']);

    expect(countMatches('Red and red. Red')).toBe(3);
  });

  test('counts overlapping matches once', () => {
    const countMatches = createCounter(['big red', 'red car']);

    expect(countMatches('big red car')).toBe(1);
  });
});
