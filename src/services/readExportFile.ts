import { MAX_EXPORT_BYTE_COUNT } from '../domain/exportFormat';
import { parseExport, type ParseResult } from '../domain/restoreParser';
import type { PickedFile } from './types';

/** Parses `file`, and deletes the picker's copy whatever the result. */
export async function readExportFile(file: PickedFile): Promise<ParseResult> {
  try {
    if (file.byteCount > MAX_EXPORT_BYTE_COUNT) {
      return { refusal: { cause: 'tooLarge' } };
    }
    const text = await file.readText().catch(() => null);
    return text === null
      ? { refusal: { cause: 'notText' } }
      : parseExport(text);
  } finally {
    // The cache cleanup retries a failed deletion, which must not block a restore.
    await file.deleteCopy().catch(() => undefined);
  }
}
