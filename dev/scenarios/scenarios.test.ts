import * as v from 'valibot';

import journalPrompts from '../../src/content/journalPrompts.json';
import { getSession } from '../../src/content/paths';
import { summariseStreak } from '../../src/domain/activity';
import type { SaveTime } from '../../src/domain/fieldSchemas';
import { getLocalDateTime, type LocalDate } from '../../src/domain/localDate';
import {
  userRecordsSchema,
  type UserRecords,
} from '../../src/domain/userRecords';
import { createLargeRecords } from './large';
import { createSampleRecords } from './sample';

const NOW = new Date('2027-01-08T18:00:00Z');
const TIME_ZONE = 'Europe/London';

/** Lists the save times of the records that count for a streak. */
function listSaveTimes(records: UserRecords): SaveTime[] {
  return [
    ...records.sessionCompletions.map(({ completedAt, localDate }) => ({
      timestamp: completedAt,
      localDate,
    })),
    ...records.moodEntries.map(({ at, localDate }) => ({
      timestamp: at,
      localDate,
    })),
    ...records.journalEntries.map(({ createdAt, localDate }) => ({
      timestamp: createdAt,
      localDate,
    })),
    ...records.thoughtRecords
      .filter(record => record.status === 'complete')
      .map(({ createdAt, localDate }) => ({ timestamp: createdAt, localDate })),
  ];
}

function listActiveDates(records: UserRecords): LocalDate[] {
  const dates = listSaveTimes(records).map(({ localDate }) => localDate);
  return [...new Set(dates)].sort();
}

describe.each([
  { name: 'sample', createRecords: createSampleRecords },
  {
    name: 'large',
    createRecords: (now: Date, timeZone: string) =>
      createLargeRecords(now, timeZone, 200),
  },
])('$name scenario', ({ createRecords }) => {
  test('passes userRecordsSchema unchanged', () => {
    const records = createRecords(NOW, TIME_ZONE);

    expect(v.parse(userRecordsSchema, records)).toEqual(records);
  });

  test('returns equal records for equal arguments', () => {
    expect(createRecords(NOW, TIME_ZONE)).toEqual(
      createRecords(NOW, TIME_ZONE)
    );
  });

  test('has no timestamp after now when now is local midnight', () => {
    const records = createRecords(new Date('2027-01-08T00:00:00Z'), TIME_ZONE);

    const timestamps = listSaveTimes(records).map(({ timestamp }) => timestamp);

    expect(timestamps.sort().at(-1)).toBe('2027-01-08T00:00:00.000Z');
  });

  test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    'keeps each timestamp on its localDate in %s',
    timeZone => {
      const saveTimes = listSaveTimes(createRecords(NOW, timeZone));

      const mismatches = saveTimes.filter(
        ({ timestamp, localDate }) =>
          getLocalDateTime(new Date(timestamp), timeZone).date !== localDate
      );

      expect(mismatches).toEqual([]);
    }
  );
});

describe('createSampleRecords', () => {
  const records = createSampleRecords(NOW, TIME_ZONE);

  test('has a current streak of 12 and a best streak of 21', () => {
    expect(summariseStreak(listActiveDates(records), '2027-01-08')).toEqual({
      currentStreak: 12,
      bestStreak: 21,
      recentActiveDayCount: 26,
      firstActiveDate: '2026-10-10',
      isTodayActive: true,
    });
  });

  test('recommends discipline first and anger on the retake', () => {
    const pathIds = records.assessmentResults.map(
      result => result.recommendedPathId
    );

    expect(pathIds).toEqual(['discipline', 'anger']);
  });

  test.each(records.sessionCompletions)(
    'answers every prompt of $sessionId',
    ({ sessionId, answers }) => {
      const { steps } = getSession(sessionId);
      const promptSteps = steps.filter(step => step.type === 'prompt');

      expect(Object.keys(answers)).toEqual(promptSteps.map(step => step.id));
    }
  );

  test('uses only bundled journal prompts', () => {
    const prompts = records.journalEntries.flatMap(entry => entry.prompt ?? []);

    expect(journalPrompts).toEqual(expect.arrayContaining(prompts));
  });
});

describe('createLargeRecords', () => {
  const records = createLargeRecords(NOW, TIME_ZONE, 200);

  test.each([
    'journalEntries',
    'thoughtRecords',
    'moodEntries',
    'sessionCompletions',
    'practiceAttempts',
  ] as const)('creates entryCount %s', collectionName => {
    expect(records[collectionName]).toHaveLength(200);
  });

  test('creates one assessment result per quarter for ten years', () => {
    expect(records.assessmentResults).toHaveLength(40);
  });
});
