import { MAX_EXPORT_BYTE_COUNT } from '../domain/exportFormat';
import { parseExport, type ParseResult } from '../domain/restoreParser';
import type { PickedFile } from './types';

/**
 * Drops a byte-order mark, and returns `null` for invalid UTF-8. `stream` drops
 * a truncated last character, so that a truncated file is reported as malformed.
 */
function decodeUtf8(bytes: Uint8Array): string | null {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    return null;
  }
}

/** Parses `file`, and deletes the picker's copy whatever the result. */
export async function readExportFile(file: PickedFile): Promise<ParseResult> {
  try {
    if (file.byteCount > MAX_EXPORT_BYTE_COUNT) {
      return { refusal: { cause: 'tooLarge' } };
    }
    const text = decodeUtf8(await file.readBytes());
    return text === null
      ? { refusal: { cause: 'notText' } }
      : parseExport(text);
  } finally {
    // The cache cleanup retries a failed deletion, which must not block a restore.
    await file.deleteCopy().catch(() => undefined);
  }
}
