import { buildPickedFile, FIXTURE_TEXT } from '../../test/support/exportFiles';
import { readExportFile } from './readExportFile';

const FIXTURE_BYTES = Buffer.from(FIXTURE_TEXT);

test('reads a file that starts with a byte-order mark', async () => {
  const result = await readExportFile(buildPickedFile(`\uFEFF${FIXTURE_TEXT}`));

  expect(result.content.journalEntries).toHaveLength(3);
});

test('refuses a file over 100 MB without reading it', async () => {
  const file = buildPickedFile(FIXTURE_TEXT, { byteCount: 100_000_001 });

  expect(await readExportFile(file)).toEqual({
    refusal: { cause: 'tooLarge' },
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('reads a file of exactly 100 MB', async () => {
  const file = buildPickedFile(FIXTURE_TEXT, { byteCount: 100_000_000 });

  expect((await readExportFile(file)).refusal).toBeUndefined();
});

test.each([
  ['a JPEG', Buffer.from('ffd8ffe000104a464946', 'hex')],
  ['a ZIP', Buffer.from('504b0304140000000800a59b285e', 'hex')],
  ['UTF-16', Buffer.from(`\uFEFF${FIXTURE_TEXT}`, 'utf16le')],
  ['Latin-1', Buffer.from('{"title": "At the café"}', 'latin1')],
])('refuses %s as not text', async (_description, bytes) => {
  expect(await readExportFile(buildPickedFile(bytes))).toEqual({
    refusal: { cause: 'notText' },
  });
});

test('rejects if the read fails, instead of refusing the file', async () => {
  const file = buildPickedFile(FIXTURE_TEXT);
  file.readBytes.mockRejectedValue(new Error('Read failed'));

  await expect(readExportFile(file)).rejects.toThrow('Read failed');
});

test('refuses a file truncated inside a character as malformed', async () => {
  const bytes = FIXTURE_BYTES.subarray(0, FIXTURE_BYTES.indexOf('আ') + 1);

  expect(await readExportFile(buildPickedFile(bytes))).toEqual({
    refusal: { cause: 'malformed' },
  });
});

test.each([
  ['a valid', buildPickedFile(FIXTURE_TEXT)],
  ['a malformed', buildPickedFile('{')],
  ['a binary', buildPickedFile(Buffer.from([0xff]))],
  ['an oversized', buildPickedFile('', { byteCount: 200_000_000 })],
])('deletes the picker’s copy of %s file', async (_description, file) => {
  await readExportFile(file);

  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

test('returns the content if deleting the copy fails', async () => {
  const file = buildPickedFile(FIXTURE_TEXT);
  file.deleteCopy.mockRejectedValue(new Error('Delete failed'));

  expect((await readExportFile(file)).content.schemaVersion).toBe(1);
});
