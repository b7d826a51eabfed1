import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileTransfer } from './fileTransfer';

// jest-expo replaces the native file system with an in-memory one.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HOUR_MS = 3_600_000;

function createCachedFile(path, content = '{}') {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

function pickCopy(copy) {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: copy.uri }],
  });
  return fileTransfer.pickFile();
}

afterEach(() => {
  jest.clearAllMocks();
  for (const entry of Paths.cache.list()) entry.delete();
});

test('shares a JSON file from the cache directory', async () => {
  await fileTransfer.shareFile('export.json', '{}');

  expect(shareAsync).toHaveBeenCalledWith(
    new File(Paths.cache, 'exports/export.json').uri,
    { mimeType: 'application/json', UTI: 'public.json' }
  );
});

test('replaces an earlier export of the same name', async () => {
  const file = createCachedFile('exports/export.json', '{"earlier": true}');
  await fileTransfer.shareFile('export.json', '{}');

  expect(await file.text()).toBe('{}');
});

test('writes the text as UTF-8', async () => {
  await fileTransfer.shareFile('export.json', 'é');
  const file = new File(Paths.cache, 'exports/export.json');

  expect([...(await file.bytes())]).toEqual([0xc3, 0xa9]);
});

test('opens no share sheet if writing fails', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileTransfer.shareFile('export.json', '{}')).rejects.toThrow(
    'ENOSPC'
  );
  expect(shareAsync).not.toHaveBeenCalled();
});

test('returns null if the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileTransfer.pickFile()).toBeNull();
});

test('requests a cached copy of a file of any type', async () => {
  await pickCopy(createCachedFile('DocumentPicker/1.json'));

  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: '*/*',
    copyToCacheDirectory: true,
  });
});

test('reports the original name and the size in bytes', async () => {
  const file = await pickCopy(
    createCachedFile('DocumentPicker/1.json', 'café')
  );

  expect(file).toMatchObject({ name: 'backup.json', byteCount: 5 });
});

test('reads the bytes of the copy', async () => {
  const bytes = Uint8Array.of(0xff, 0xd8);
  const file = await pickCopy(createCachedFile('DocumentPicker/1.jpg', bytes));

  expect([...(await file.readBytes())]).toEqual([0xff, 0xd8]);
});

test('deletes the picker’s copy', async () => {
  const copy = createCachedFile('DocumentPicker/1.json');
  await (await pickCopy(copy)).deleteCopy();

  expect(copy.exists).toBe(false);
});

test.each([
  ['exports/export.json', HOUR_MS - 1, true],
  ['exports/export.json', HOUR_MS, false],
  ['exports/export.json', -2 * HOUR_MS, false],
  ['DocumentPicker/1.json', HOUR_MS, false],
  ['fonts/Figtree.ttf', HOUR_MS, true],
])(
  'after a cleanup, %s aged %d ms exists: %s',
  async (path, ageMs, expected) => {
    const file = createCachedFile(path);
    jest.setSystemTime(file.lastModified + ageMs);
    await fileTransfer.deleteCachedFiles(HOUR_MS);

    expect(file.exists).toBe(expected);
  }
);

test('cleans up before any cache directory exists', async () => {
  await expect(fileTransfer.deleteCachedFiles(0)).resolves.toBeUndefined();
});
