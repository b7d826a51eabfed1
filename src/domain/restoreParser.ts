import * as v from 'valibot';

import {
  EXPORT_SCHEMA_VERSION,
  exportContentSchema,
  type ExportContent,
} from './exportFormat';
import {
  describeIssue,
  findDuplicateKey,
  type InvalidValue,
} from './restoreValidation';
import { COLLECTION_NAMES } from './userRecords';

type FileRefusalCause =
  'tooLarge' | 'notText' | 'empty' | 'malformed' | 'notExport' | 'newerVersion';

export type Refusal =
  { cause: FileRefusalCause } | ({ cause: 'invalidValue' } & InvalidValue);

export type ParseResult = { content: ExportContent } | { refusal: Refusal };

function validateExport(json: Record<string, unknown>): ParseResult {
  const { schemaVersion } = json;
  // Other apps use the key `schemaVersion` too.
  const hasCollection = COLLECTION_NAMES.some(name => name in json);
  if (schemaVersion === undefined || !hasCollection) {
    return { refusal: { cause: 'notExport' } };
  }
  if (
    typeof schemaVersion === 'number' &&
    schemaVersion > EXPORT_SCHEMA_VERSION
  ) {
    return { refusal: { cause: 'newerVersion' } };
  }

  const result = v.safeParse(exportContentSchema, json, { abortEarly: true });
  if (!result.success) return refuseValue(describeIssue(result.issues[0]));
  const duplicateKey = findDuplicateKey(result.output);
  return duplicateKey ? refuseValue(duplicateKey) : { content: result.output };
}

function refuseValue(invalidValue: InvalidValue): ParseResult {
  return { refusal: { cause: 'invalidValue', ...invalidValue } };
}

/** Accepts the whole of `text` or refuses it. Unknown keys are dropped. */
export function parseExport(text: string): ParseResult {
  const firstCharacter = /\S/.exec(text)?.[0];
  if (firstCharacter === undefined) return { refusal: { cause: 'empty' } };
  if (firstCharacter !== '{') return { refusal: { cause: 'notExport' } };

  let json: Record<string, unknown>;
  try {
    json = JSON.parse(text);
  } catch {
    return { refusal: { cause: 'malformed' } };
  }
  return validateExport(json);
}
