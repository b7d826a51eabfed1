import { buildThoughtRecord } from './builders';
import { renderApp } from './renderApp';
import { enterText, pressButton, pressCheckbox, pressTab } from './userActions';

/** Overrides for `buildThoughtRecord`. */
export const DRAFT_RECORD = {
  status: 'draft',
  balancedThought: null,
  localDate: null,
};

/** Each of `records` overrides the fields of `buildThoughtRecord`. */
export async function openThoughts(records = [], renderOptions = {}) {
  const app = await renderApp({
    records: { thoughtRecords: records.map(buildThoughtRecord) },
    ...renderOptions,
  });
  await pressTab('Thoughts');
  return app;
}

export async function openNewRecord() {
  const app = await openThoughts();
  await pressButton('New thought record');
  return app;
}

export async function fillDraftFields() {
  await enterText('Situation', 'Sam did not ring back.');
  await enterText('Automatic thought', 'He has had enough of me.');
}

export async function fillRequiredFields() {
  await fillDraftFields();
  await pressCheckbox('Hurt');
  await enterText('Balanced thought', 'He is on nights this week.');
}

export function selectRecords({ database }, columns = 'status') {
  return database.selectRows(`SELECT ${columns} FROM thought_records`);
}

export async function selectActiveDates({ database }) {
  const rows = await database.selectRows('SELECT date FROM activity_days');
  return rows.map(row => row.date);
}
