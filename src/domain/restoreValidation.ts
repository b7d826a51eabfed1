import * as v from 'valibot';

import { localDateSchema } from './fieldSchemas';
import type { ExportContent } from './exportFormat';
import type { LocalDate } from './localDate';
import type { Settings } from './settings';
import { isBlank } from './text';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type UserRecords,
} from './userRecords';
import type { WidgetConfig } from './widgetConfig';

type UserRecord = UserRecords[CollectionName][number];
type KeyOfUnion<Union> = Union extends unknown ? keyof Union : never;
type FieldName = KeyOfUnion<UserRecord | Settings | WidgetConfig>;
type Problem = 'missing' | 'tooLong' | 'duplicate' | 'invalid';

interface RecordLocation {
  collectionName: CollectionName;
  index: number;
  /** `null` if the record has no valid `localDate`. */
  date: LocalDate | null;
}

/** The first value of a file that cannot be restored. */
export interface InvalidValue {
  /** A record, or a top-level key of the file. */
  location: RecordLocation | keyof ExportContent;
  /** `null` if the whole of `location` is invalid. */
  fieldName: FieldName | null;
  problem: Problem;
}

const datedRecordSchema = v.object({ localDate: localDateSchema });

function locateRecord(
  collectionName: CollectionName,
  index: number,
  record: unknown
): RecordLocation {
  const date = v.is(datedRecordSchema, record) ? record.localDate : null;
  return { collectionName, index, date };
}

function classifyIssue({ type, input }: v.BaseIssue<unknown>): Problem {
  if (type === 'max_code_points') return 'tooLong';
  if (input === undefined || input === null) return 'missing';
  return typeof input === 'string' && isBlank(input) ? 'missing' : 'invalid';
}

/** `issue` must come from `exportContentSchema`, whose keys make up its path. */
export function describeIssue(issue: v.BaseIssue<unknown>): InvalidValue {
  const [section, child, grandchild] = issue.path ?? [];
  const isInRecord = child?.type === 'array';
  const field = isInRecord ? grandchild : child;
  return {
    location: isInRecord
      ? locateRecord(section?.key as CollectionName, child.key, child.value)
      : (section?.key as keyof ExportContent),
    fieldName: field ? (field.key as FieldName) : null,
    problem: classifyIssue(issue),
  };
}

function getPrimaryKey(record: UserRecord): [FieldName, string | number] {
  if ('id' in record) return ['id', record.id];
  if ('quoteId' in record) return ['quoteId', record.quoteId];
  if ('sessionId' in record) return ['sessionId', record.sessionId];
  return ['recordId', `${record.editorType}/${record.recordId}`];
}

/** Finds a repeated primary key. A merge would silently drop one of its records. */
export function findDuplicateKey(records: UserRecords): InvalidValue | null {
  for (const collectionName of COLLECTION_NAMES) {
    const seenKeys = new Set<string | number>();
    for (const [index, record] of records[collectionName].entries()) {
      const [fieldName, key] = getPrimaryKey(record);
      if (seenKeys.has(key)) {
        const location = locateRecord(collectionName, index, record);
        return { location, fieldName, problem: 'duplicate' };
      }
      seenKeys.add(key);
    }
  }
  return null;
}
