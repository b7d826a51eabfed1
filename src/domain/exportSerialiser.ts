import { MAX_EXPORT_BYTE_COUNT, type ExportDocument } from './exportFormat';
import type { LocalDate } from './localDate';
import { COLLECTION_NAMES } from './userRecords';

interface ExportFile {
  fileName: string;
  text: string;
}

const INDENT_WIDTH = 2;

function filterRecords(
  content: ExportDocument,
  isIncluded: (index: number, recordCount: number) => boolean
): ExportDocument {
  const collections = COLLECTION_NAMES.map(name => [
    name,
    content[name].filter((_, index) => isIncluded(index, content[name].length)),
  ]);
  return { ...content, ...Object.fromEntries(collections) };
}

function serialiseParts(
  content: ExportDocument,
  maxByteCount: number
): string[] {
  const text = JSON.stringify(content, null, INDENT_WIDTH);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount <= maxByteCount) return [text];
  if (COLLECTION_NAMES.every(name => content[name].length <= 1)) {
    throw new Error(
      `Cannot split an export of ${byteCount} bytes: expected at most ${maxByteCount}`
    );
  }
  return [
    filterRecords(content, (index, recordCount) => index < recordCount / 2),
    filterRecords(content, (index, recordCount) => index >= recordCount / 2),
  ].flatMap(half => serialiseParts(half, maxByteCount));
}

/**
 * Returns one file, unless a restore would refuse it for exceeding
 * `maxByteCount`. The records are then divided among several files, each of
 * which is a valid export.
 */
export function serialiseExport(
  content: ExportDocument,
  today: LocalDate,
  maxByteCount = MAX_EXPORT_BYTE_COUNT
): ExportFile[] {
  const parts = serialiseParts(content, maxByteCount);
  return parts.map((text, index) => {
    const suffix =
      parts.length > 1 ? `-part-${index + 1}-of-${parts.length}` : '';
    return { fileName: `footing-export-${today}${suffix}.json`, text };
  });
}
