import { getQuoteOfTheDay, QUOTES } from './quoteCatalogue';

test('has a distinct quote for each day of a leap year', () => {
  expect(new Set(QUOTES.map(quote => quote.text)).size).toBeGreaterThanOrEqual(
    366
  );
});

test('has unique ids', () => {
  expect(new Set(QUOTES.map(quote => quote.id)).size).toBe(QUOTES.length);
});

test('has no quote too long for the widget', () => {
  expect(QUOTES.filter(quote => quote.text.length > 160)).toEqual([]);
});

test('cites a section for every quote', () => {
  expect(QUOTES.filter(quote => !/\d/.test(quote.source))).toEqual([]);
});

test('changes author from each day to the next', () => {
  expect(
    QUOTES.filter(
      (quote, index) => quote.author === QUOTES.at(index - 1).author
    )
  ).toEqual([]);
});

test('advances by one quote a day across the March 2027 clock change', () => {
  const indexes = ['2027-03-27', '2027-03-28', '2027-03-29'].map(date =>
    QUOTES.indexOf(getQuoteOfTheDay(date, 0))
  );

  expect(indexes.map(index => index - indexes[0])).toEqual([0, 1, 2]);
});
