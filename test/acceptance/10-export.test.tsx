import { buildJournalEntry, pressButton, renderApp } from '../support';

test('Export: shares a JSON file that contains the one journal entry', async () => {
  const entry = buildJournalEntry({ body: 'Rang Dad.' });
  const app = await renderApp({ records: { journalEntries: [entry] } });
  await pressButton('Settings');
  await pressButton(/^Export data/);

  const [fileName, text] = app.fileTransfer.shareFile.mock.lastCall;
  expect(fileName).toBe('footing-export-2027-01-08.json');
  expect(JSON.parse(text)).toMatchObject({
    schemaVersion: 1,
    journalEntries: [entry],
  });
});
