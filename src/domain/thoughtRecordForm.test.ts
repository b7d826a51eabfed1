import {
  buildThoughtRecord,
  createEmptyForm,
  findInvalidFields,
} from './thoughtRecordForm';

const FIRST_SAVE = {
  timestamp: '2027-01-03T09:00:00.000Z',
  localDate: '2027-01-03',
};
const SECOND_SAVE = {
  timestamp: '2027-01-08T18:40:00.000Z',
  localDate: '2027-01-08',
};

const DRAFT = {
  ...createEmptyForm(),
  status: 'draft',
  situation: 'Dan rewrote my slides.',
  automaticThought: 'He thinks I’m useless.',
};
const COMPLETE = {
  ...DRAFT,
  status: 'complete',
  emotions: [{ name: 'Angry', before: 80, after: null }],
  balancedThought: 'He changed three slides.',
};

function saveTwice(firstSubmission, secondSubmission) {
  const stored = buildThoughtRecord('id', firstSubmission, null, FIRST_SAVE);
  return buildThoughtRecord('id', secondSubmission, stored, SECOND_SAVE);
}

describe('findInvalidFields', () => {
  test('requires only the situation and the thought of a draft', () => {
    expect(
      findInvalidFields({ ...createEmptyForm(), status: 'draft' })
    ).toEqual(['situation', 'automaticThought']);
  });

  test('also requires an emotion and a balanced thought to complete', () => {
    expect(
      findInvalidFields({ ...createEmptyForm(), status: 'complete' })
    ).toEqual(['situation', 'automaticThought', 'emotions', 'balancedThought']);
  });

  test('requires no distortion, evidence or re-rating to complete', () => {
    expect(findInvalidFields(COMPLETE)).toEqual([]);
  });

  test('treats whitespace as empty', () => {
    expect(findInvalidFields({ ...DRAFT, situation: ' \n' })).toEqual([
      'situation',
    ]);
  });

  test('accepts pendingEmotionName as the only emotion', () => {
    const submission = { ...COMPLETE, emotions: [], pendingEmotionName: 'Raw' };

    expect(findInvalidFields(submission)).toEqual([]);
  });

  describe.each([
    ['situation', 20_000],
    ['automaticThought', 20_000],
    ['pendingEmotionName', 40],
    ['evidenceFor', 20_000],
    ['evidenceAgainst', 20_000],
    ['balancedThought', 20_000],
  ])('%s with a limit of %d code points', (name, limit) => {
    test('accepts text at the limit', () => {
      const submission = { ...DRAFT, [name]: '🙂'.repeat(limit) };

      expect(findInvalidFields(submission)).toEqual([]);
    });

    test('rejects text over the limit', () => {
      const submission = { ...DRAFT, [name]: 'a'.repeat(limit + 1) };

      expect(findInvalidFields(submission)).toEqual([name]);
    });
  });
});

describe('buildThoughtRecord', () => {
  test('gives a draft no localDate', () => {
    expect(saveTwice(DRAFT, DRAFT).localDate).toBeNull();
  });

  test('sets localDate at the first completion', () => {
    expect(saveTwice(DRAFT, COMPLETE).localDate).toBe('2027-01-08');
  });

  test('keeps localDate and createdAt on an edit', () => {
    expect(saveTwice(COMPLETE, COMPLETE)).toMatchObject({
      localDate: '2027-01-03',
      createdAt: '2027-01-03T09:00:00.000Z',
      updatedAt: '2027-01-08T18:40:00.000Z',
    });
  });

  test('never turns a complete record into a draft', () => {
    const record = saveTwice(COMPLETE, { ...COMPLETE, status: 'draft' });

    expect(record.status).toBe('complete');
  });

  test('appends pendingEmotionName to the emotions', () => {
    const submission = { ...COMPLETE, pendingEmotionName: ' Raw ' };
    const record = buildThoughtRecord('id', submission, null, FIRST_SAVE);

    expect(record.emotions).toEqual([
      { name: 'Angry', before: 80, after: null },
      { name: 'Raw', before: 50, after: null },
    ]);
  });
});
