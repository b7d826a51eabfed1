import { resolveFavourites } from './quote';

const QUOTES = [{ id: 1 }, { id: 2 }];

test('resolves favourites in their given order', () => {
  const favourites = [
    { quoteId: 2, savedAt: '2027-01-08T09:00:00.000Z' },
    { quoteId: 1, savedAt: '2027-01-07T09:00:00.000Z' },
  ];

  expect(resolveFavourites(favourites, QUOTES)).toEqual([
    { id: 2, savedAt: '2027-01-08T09:00:00.000Z' },
    { id: 1, savedAt: '2027-01-07T09:00:00.000Z' },
  ]);
});

test('omits a favourite whose quote is not bundled', () => {
  const favourites = [{ quoteId: 999, savedAt: '2027-01-08T09:00:00.000Z' }];

  expect(resolveFavourites(favourites, QUOTES)).toEqual([]);
});
