import { buildJournalEntry } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { parseSearchWords } from '../../domain/search';
import { getJournalPage } from './journalEntries';

async function createJournal(bodies) {
  const database = createTestDatabase();
  await database.insertRecords({
    journalEntries: bodies.map(body => buildJournalEntry({ body })),
  });
  return request =>
    database.runRead(connection =>
      getJournalPage(connection, { cursor: null, ...request })
    );
}

test.each([
  ['cafe', 'At the café', 'At the cave'],
  ["can't", 'I can’t', 'I cant'],
  ['100%', 'Gave 100%', 'Gave 1000'],
  ['a_b', 'a_b', 'axb'],
  ['"quoted"', 'It was "quoted"', 'It was quoted'],
  ["';--", "x';--", 'x'],
  ['🙂', 'Fine 🙂', 'Fine 🙁'],
  ['dad rang', 'Rang my dad', 'Rang my mum'],
  ['a b c d e f g h i', 'abcdefghi', 'abcdefgh'],
])('query %j finds %j and not %j', async (query, matchingBody, otherBody) => {
  const getPage = await createJournal([matchingBody, otherBody]);
  const page = await getPage({ searchWords: parseSearchWords(query) });

  expect(page.items.map(item => item.excerpt)).toEqual([matchingBody]);
});

test('accepts a pasted query of 2,000 words', async () => {
  const words = Array.from({ length: 2_000 }, (_, index) => `w${index}`);
  const getPage = await createJournal([words.join(' ')]);

  expect((await getPage({ searchWords: words })).items).toHaveLength(1);
});

test('pages through entries that share a timestamp, each once', async () => {
  const getPage = await createJournal(Array(40).fill('Text'));
  const firstPage = await getPage({});
  const lastPage = await getPage({ cursor: firstPage.nextCursor });
  const ids = [...firstPage.items, ...lastPage.items].map(item => item.id);

  expect(new Set(ids).size).toBe(40);
  expect(lastPage.nextCursor).toBeNull();
});
