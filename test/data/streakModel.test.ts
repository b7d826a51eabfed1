import '../../src/store/journalApi';
import '../../src/store/moodApi';
import '../../src/store/sessionsApi';
import '../../src/store/streakApi';
import '../../src/store/thoughtRecordsApi';

import fc from 'fast-check';

import { createTestStore } from '../support/testStore';
import { JOURNAL_FORM, MOOD_FORM, THOUGHT_RECORD_FORM } from './validForms';

const HOUR_MS = 3_600_000;

// The runs cross the spring clock changes of Los Angeles and London.
const START_DATES = ['2027-03-11', '2027-03-25'];
const TIME_ZONES = [
  'Pacific/Auckland',
  'Asia/Kathmandu',
  'Europe/London',
  'America/Los_Angeles',
];
const CALENDAR = Array.from({ length: 365 }, (_, index) =>
  new Date(Date.UTC(2027, 0, 1 + index)).toISOString().slice(0, 10)
);

const FORMS = {
  JournalEntry: JOURNAL_FORM,
  MoodEntry: MOOD_FORM,
  ThoughtRecord: THOUGHT_RECORD_FORM,
};

// Few ids, so that many saves are edits and many deletes find a record.
const entryFields = {
  kind: fc.constantFrom(...Object.keys(FORMS)),
  id: fc.constantFrom('a', 'b', 'c', 'd'),
};

function createAction(type, weight, fields) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...fields }),
  };
}

const actionArbitrary = fc.oneof(
  createAction('saveEntry', 5, entryFields),
  createAction('deleteEntry', 2, entryFields),
  createAction('saveDraftRecord', 1, { id: entryFields.id }),
  createAction('finishSession', 1, { id: entryFields.id }),
  createAction('advanceClock', 4, {
    hourCount: fc.integer({ min: 1, max: 36 }),
  }),
  createAction('changeZone', 2, { timeZone: fc.constantFrom(...TIME_ZONES) })
);

/** Applies each action to the app and to `datesByKey`, the date of each counted record. */
function createActionHandlers(
  { services: { clock }, callEndpoint },
  datesByKey
) {
  function countRecord(key) {
    if (!datesByKey.has(key)) datesByKey.set(key, getToday(clock));
  }

  return {
    async saveEntry({ kind, id }) {
      await callEndpoint(`save${kind}`, { recordId: id, form: FORMS[kind] });
      countRecord(kind + id);
    },
    async deleteEntry({ kind, id }) {
      await callEndpoint(`delete${kind}`, id);
      datesByKey.delete(kind + id);
    },
    async saveDraftRecord({ id }) {
      // The editor does not offer to turn a complete record into a draft.
      if (datesByKey.has(`ThoughtRecord${id}`)) return;
      const form = { ...THOUGHT_RECORD_FORM, status: 'draft' };
      await callEndpoint('saveThoughtRecord', { recordId: id, form });
    },
    async finishSession({ id }) {
      await callEndpoint('finishSession', {
        id,
        sessionId: 'anger-1',
        answers: {},
      });
      countRecord(id);
    },
    advanceClock: ({ hourCount }) =>
      jest.setSystemTime(Date.now() + hourCount * HOUR_MS),
    changeZone: ({ timeZone }) => Object.assign(clock, { timeZone }),
  };
}

function getToday({ timeZone }) {
  return new Date().toLocaleDateString('sv', { timeZone });
}

/** Draws the calendar as a string with an x for each active day, and measures its runs. */
function calculateNaiveStreaks(dates, today) {
  const marks = CALENDAR.map(date => (dates.includes(date) ? 'x' : ' ')).join(
    ''
  );
  const marksUntilToday = marks.slice(0, CALENDAR.indexOf(today) + 1);
  return {
    currentStreak: /(x*) ?$/.exec(marksUntilToday)[1].length,
    bestStreak: Math.max(...marks.split(' ').map(run => run.length)),
  };
}

test('streaks equal a naive calculation after every random action', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...START_DATES),
    fc.array(actionArbitrary, { maxLength: 60, size: 'max' }),
    async (startDate, actions) => {
      const testStore = createTestStore();
      const datesByKey = new Map();
      const handlers = createActionHandlers(testStore, datesByKey);
      jest.setSystemTime(new Date(startDate));

      for (const action of actions) {
        await handlers[action.type](action);
        const today = getToday(testStore.services.clock);

        expect(await testStore.callEndpoint('getStreak', today)).toMatchObject(
          calculateNaiveStreaks([...datesByKey.values()], today)
        );
      }
    }
  );

  await fc.assert(property, { seed: 20270108, numRuns: 80 });
});
