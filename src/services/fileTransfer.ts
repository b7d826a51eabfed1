import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';

// expo-document-picker's copy stays here if the app is killed while reading it.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function listCachedFiles(): File[] {
  return [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]
    .map(name => new Directory(Paths.cache, name))
    .filter(directory => directory.exists)
    .flatMap(directory => directory.list())
    .filter(entry => entry instanceof File);
}

/** Absolute, because a file is dated in the future after the clock is set back. */
function getAgeMs(file: File): number {
  return Math.abs(Date.now() - (file.lastModified ?? 0));
}

/** On Android, `file.bytes()` needs twice the file's size on the Java heap. */
function readBytes(file: File): Uint8Array {
  const handle = file.open();
  try {
    return handle.readBytes(file.size);
  } finally {
    handle.close();
  }
}

export const fileTransfer: FileTransfer = {
  async shareFile(fileName, text) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    // Android would copy a string twice onto its limited Java heap; bytes bypass it.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  },
  async pickFile() {
    // Android may label a JSON file as application/octet-stream.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: copy.size,
      readBytes: async () => readBytes(copy),
      deleteCopy: async () => copy.delete(),
    };
  },
  async deleteCachedFiles(minimumAgeMs) {
    for (const file of listCachedFiles()) {
      if (getAgeMs(file) >= minimumAgeMs) file.delete();
    }
  },
};
