export const quotes = {
  overline: 'Quote of the day',
  datedOverline: 'Quote of the day · {{date}}',
  save: 'Save to favourites',
  saved: 'Saved to favourites',
  savedLabel: 'Saved to favourites. Remove',
  readFailed: 'Your favourites didn’t load.',
  favouritesWithCount: 'Favourites · {{total}}',
  favourites: {
    title: 'Favourites',
    savedOn: 'Saved {{date}}',
    remove: 'Remove',
    removeLabel: 'Remove {{author}}, {{source}}',
    removeTitle: 'Remove this quote?',
    removed: 'Removed from favourites',
    emptyTitle: 'Keep the ones that stay with you',
    emptyMessage:
      'There is a new quote each day. Save one and it will be here when you need it.',
    emptyAction: 'Read today’s quote',
  },
} as const;
