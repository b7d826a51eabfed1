import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  renderApp,
  waitUntilIdle,
} from '../../../test/support';

const DAILY_QUOTE_ID = 354;

async function openQuote(favouriteIds = [], now = undefined) {
  const favouriteQuotes = favouriteIds.map(quoteId => ({
    quoteId,
    savedAt: '2027-01-08T09:00:00.000Z',
  }));
  const app = await renderApp({ now, records: { favouriteQuotes } });
  await pressButton(/Quote of the day/);
  return app;
}

function selectFavourites({ database }) {
  return database.selectRows('SELECT quoteId FROM favourite_quotes');
}

describe('quote of the day', () => {
  test('stays saved after a double tap', async () => {
    const app = await openQuote();
    await pressButton('Save to favourites');
    await pressButton('Saved to favourites');
    await waitUntilIdle();

    expect(await selectFavourites(app)).toEqual([{ quoteId: 354 }]);
  });

  test('leaves the favourites when its saved button is pressed', async () => {
    const app = await openQuote([DAILY_QUOTE_ID]);
    await pressButton('Saved to favourites');

    expect(await selectFavourites(app)).toEqual([]);
  });

  test('is saved on retry after a failed write', async () => {
    const { database } = await openQuote();
    database.failOnce(/INTO favourite_quotes/);
    await pressButton('Save to favourites');
    await pressButton('Try again');

    expect(screen.getByText('Favourites · 1')).toBeVisible();
  });

  test('stays readable, with no save button, after a failed read', async () => {
    const { database } = await renderApp();
    database.failOnce(/FROM favourite_quotes/);
    await pressButton(/Quote of the day/);

    expect(screen.getByText('Maxims 496')).toBeVisible();
    expect(screen.queryByText('Save to favourites')).toBeNull();
  });

  test('changes to an unsaved quote at midnight', async () => {
    await openQuote([DAILY_QUOTE_ID], '2027-01-08T23:59:55Z');
    await advanceTime(5_000);

    expect(screen.getByText('Sun Tzu')).toBeVisible();
    expect(screen.getByText('Save to favourites')).toBeVisible();
  });
});

test('shows the empty state after the only favourite is removed', async () => {
  await openQuote([67]);
  await pressButton('Favourites · 1');
  await pressButton('Remove Marcus Aurelius, Meditations 10.16');
  await pressButton('Remove');

  expect(screen.getByText('Keep the ones that stay with you')).toBeVisible();
});
