import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildJournalEntry,
  buildThoughtRecord,
  pressTab,
  renderApp,
  settleApp,
} from './support';

test.each([
  ['Journal', 'journalEntries', buildJournalEntry],
  ['Thoughts', 'thoughtRecords', buildThoughtRecord],
])(
  '%s loads its second page at the end of the first',
  async (tab, collectionName, buildRecord) => {
    const records = Array.from({ length: 25 }, () => buildRecord());
    await renderApp({ records: { [collectionName]: records } });
    await pressTab(tab);
    expect(screen.getByTestId('paged-list').props.data).toHaveLength(20);

    fireEvent(screen.getByTestId('paged-list'), 'endReached');
    await settleApp();
    expect(screen.getByTestId('paged-list').props.data).toHaveLength(25);
  }
);
