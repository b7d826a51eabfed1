import * as v from 'valibot';

import {
  thoughtRecordSchema,
  type ThoughtRecord,
} from '../../../src/domain/thoughtRecord';
import { resolveSaveTime, type ScenarioContext } from '../context';
import { createUuid } from '../random';
import records from './data/thoughtRecords.json';

export function createThoughtRecords(
  context: ScenarioContext
): ThoughtRecord[] {
  return records.map(record => {
    const { timestamp, localDate } = resolveSaveTime(context, record);
    return v.parse(thoughtRecordSchema, {
      ...record,
      id: createUuid(context.random),
      createdAt: timestamp,
      updatedAt: timestamp,
      localDate: record.status === 'complete' ? localDate : null,
    });
  });
}
