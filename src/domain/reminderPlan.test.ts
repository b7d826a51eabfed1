import reminderMessages from '../content/reminderMessages.json';
import { planReminders } from './reminderPlan';

function buildPlan(overrides = {}) {
  return planReminders({
    time: '20:00',
    messages: reminderMessages,
    startDate: '2027-01-08',
    timeZone: 'Europe/London',
    now: new Date('2027-01-08T18:40:00Z'),
    ...overrides,
  });
}

function listInstants(plan, dayCount) {
  return plan.slice(0, dayCount).map(({ instant }) => instant.toISOString());
}

test('plans 60 days, which is within the iOS limit of 64', () => {
  expect(buildPlan()).toHaveLength(60);
});

test('uses ten different messages on ten consecutive days', () => {
  const messages = buildPlan()
    .slice(0, 10)
    .map(({ message }) => message);

  expect(new Set(messages).size).toBe(10);
});

test.each(['2027-01-08', '2027-01-09'])(
  'keeps the message of a date when startDate is %s',
  startDate => {
    const plan = buildPlan({ startDate });

    expect(plan.find(({ date }) => date === '2027-01-10').message).toBe(
      'How is today going?'
    );
  }
);

test('omits startDate once its time has come', () => {
  const plan = buildPlan({ now: new Date('2027-01-08T20:00:00Z') });

  expect(plan[0].date).toBe('2027-01-09');
});

test('keeps 20:00 when the clocks go forward', () => {
  expect(listInstants(buildPlan({ startDate: '2027-03-27' }), 2)).toEqual([
    '2027-03-27T20:00:00.000Z',
    '2027-03-28T19:00:00.000Z',
  ]);
});

test('keeps 20:00 when the clocks go back', () => {
  expect(listInstants(buildPlan({ startDate: '2027-10-30' }), 2)).toEqual([
    '2027-10-30T19:00:00.000Z',
    '2027-10-31T20:00:00.000Z',
  ]);
});

test.each([
  ['02:30', 'America/New_York', '2027-03-14', '03:30-04:00'],
  ['02:30', 'Europe/Berlin', '2027-03-28', '03:30+02:00'],
  ['02:30', 'Pacific/Auckland', '2027-09-26', '03:30+13:00'],
  ['02:15', 'Australia/Lord_Howe', '2027-10-03', '02:45+11:00'],
  ['00:30', 'America/Havana', '2027-03-14', '01:30-04:00'],
])(
  'moves a skipped %s in %s on %s to %s',
  (time, timeZone, startDate, expectedTime) => {
    const [reminder] = buildPlan({ time, timeZone, startDate });

    expect(reminder.instant).toEqual(new Date(`${startDate}T${expectedTime}`));
  }
);

test('plans one reminder for a time that occurs twice', () => {
  const plan = buildPlan({ time: '01:30', startDate: '2027-10-31' });

  expect(listInstants(plan, 2)).toEqual([
    '2027-10-31T01:30:00.000Z',
    '2027-11-01T01:30:00.000Z',
  ]);
});
