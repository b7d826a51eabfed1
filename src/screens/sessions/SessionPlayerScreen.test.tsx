import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAngerCompletions,
  buildSessionCompletion,
  buildSessionDraft,
  changeAppState,
  enterText,
  performSystemBack,
  pressButton,
  pressTab,
  renderApp,
  settleApp,
  waitUntilIdle,
} from '../../../test/support';
import {
  advanceSteps,
  openAngerPath,
  pressGuardedButton,
  renderPlayer,
} from '../../../test/support/sessionActions';

const FIRST_PROMPT = { order: 3, stepIndex: 4 };
const LAST_PROMPT = { order: 3, stepIndex: 7 };
const THOUGHT_RECORD_STEP = { order: 4, stepIndex: 6 };

function selectAnswers({ database }, tableName = 'session_completions') {
  return database.selectRows(`SELECT answers FROM ${tableName}`);
}

describe('steps', () => {
  test('advances once on a double tap', async () => {
    await renderPlayer(FIRST_PROMPT);
    await pressGuardedButton('Continue');
    await pressButton('Continue');

    expect(screen.getByText('6 of 8')).toBeVisible();
  });

  test('keeps an answer across Back and Continue', async () => {
    await renderPlayer(FIRST_PROMPT);
    await enterText('Your answer', 'He meant it.');
    await pressGuardedButton('Back');
    await advanceSteps(1);

    expect(screen.getByDisplayValue('He meant it.')).toBeVisible();
  });

  test('shows an answer from an earlier session', async () => {
    const completion = buildSessionCompletion({
      answers: { 'early-signs': 'Tight jaw.' },
    });
    await renderPlayer({ ...FIRST_PROMPT, sessionCompletions: [completion] });

    expect(screen.getByText('You wrote in session 1')).toBeVisible();
    expect(screen.getByText('Tight jaw.')).toBeVisible();
  });

  test('shows an answer from this run', async () => {
    await renderPlayer(FIRST_PROMPT);
    await enterText('Your answer', 'He meant it.');
    await advanceSteps(1);

    expect(screen.getByText('He meant it.')).toBeVisible();
  });

  test('rejects an over-long answer at its step and keeps it', async () => {
    await renderPlayer(FIRST_PROMPT);
    await enterText('Your answer', 'a'.repeat(25_000));
    await advanceSteps(1);

    expect(screen.getByText('5 of 8')).toBeVisible();
    expect(screen.getAllByText(/^5,000 characters over/).at(-1)).toBeVisible();
    expect(screen.getByLabelText('Your answer').props.value).toHaveLength(
      25_000
    );
  });

  test('returns from a saved thought record to the same step', async () => {
    await renderPlayer(THOUGHT_RECORD_STEP);
    await pressButton('Start a thought record');
    await enterText('Situation', 'The kitchen was a mess.');
    await enterText('Automatic thought', 'He should know by now.');
    await pressButton('Save as draft');

    expect(screen.getByText('7 of 7')).toBeVisible();
    expect(screen.getByText('Saved as a draft')).toBeVisible();
  });

  test('preselects the distortion of a thought record step', async () => {
    await renderPlayer(THOUGHT_RECORD_STEP);
    await pressButton('Start a thought record');

    expect(screen.getAllByText('Should statements')[0]).toBeVisible();
  });
});

describe('the draft', () => {
  test('keeps text typed just before the system back gesture', async () => {
    await renderPlayer(FIRST_PROMPT);
    await enterText('Your answer', 'The last word');
    await performSystemBack();
    await pressButton(/^Session 3:/);

    expect(screen.getByDisplayValue('The last word')).toBeVisible();
  });

  test('resumes at the same step after a kill', async () => {
    const app = await renderPlayer({ order: 1, stepIndex: 1 });
    await advanceSteps(1);
    await app.restartApp();
    await openAngerPath();
    await pressButton('Continue session 1');

    expect(screen.getByText('3 of 8')).toBeVisible();
  });

  test('is written on entering the background', async () => {
    const app = await renderPlayer(FIRST_PROMPT);
    await enterText('Your answer', 'Text');
    await changeAppState('background');

    expect(await selectAnswers(app, 'session_drafts')).toEqual([
      { answers: '{"hostile-reading":"Text"}' },
    ]);
  });

  test('can be discarded to start again', async () => {
    const app = await renderPlayer(FIRST_PROMPT);
    await pressButton('Discard');
    await pressButton('Yes, discard');

    expect(screen.getByText('1 of 8')).toBeVisible();
    expect(await selectAnswers(app, 'session_drafts')).toEqual([]);
  });

  test('is resumed by the retry of a failed read', async () => {
    const app = await renderPlayer(FIRST_PROMPT);
    await pressButton('Close');
    app.database.failOnce(/FROM session_drafts WHERE/);
    await pressButton(/^Session 3:/);
    await pressButton('Try again');

    expect(screen.getByText('5 of 8')).toBeVisible();
  });
});

describe('finishing', () => {
  test('shows the progress, streak, task and takeaway', async () => {
    await renderPlayer(LAST_PROMPT);
    await enterText('Your answer', 'He was rushing.');
    await pressGuardedButton('Finish');

    expect(screen.getByText('Session 3 of 7 · 14%')).toBeVisible();
    expect(screen.getByText('1-day streak')).toBeVisible();
    expect(screen.getByText(/^Once this week/)).toBeVisible();
    expect(screen.getByText('“He was rushing.”')).toBeVisible();
  });

  test('leaves no draft for a late autosave to restore', async () => {
    const app = await renderPlayer(LAST_PROMPT);
    await waitUntilIdle();
    await enterText('Your answer', 'Text');
    await pressButton('Finish');
    await waitUntilIdle();

    expect(await selectAnswers(app, 'session_drafts')).toEqual([]);
  });

  test('stores one completion on a double tap', async () => {
    const app = await renderPlayer(LAST_PROMPT);
    await waitUntilIdle();
    const finishButton = screen.getByRole('button', { name: 'Finish' });
    fireEvent.press(finishButton);
    fireEvent.press(finishButton);
    await settleApp();

    expect(await selectAnswers(app)).toEqual([{ answers: '{}' }]);
  });

  test('stores the answer by the retry of a failed write', async () => {
    const app = await renderPlayer(LAST_PROMPT);
    await enterText('Your answer', 'Text');
    app.database.failOnce(/INSERT INTO activity_days/);
    await pressGuardedButton('Finish');
    await pressButton('Try again');

    expect(await selectAnswers(app)).toEqual([
      { answers: '{"fairer-story":"Text"}' },
    ]);
  });

  test('shows the crisis card for text typed just before', async () => {
    await renderPlayer(LAST_PROMPT);
    await waitUntilIdle();
    await enterText('Your answer', 'They would be better off without me.');
    await pressButton('Finish');

    expect(screen.getByText('That sounds like a lot to carry')).toBeVisible();
  });

  test('runs at most 20 statements with every tab mounted', async () => {
    const draft = buildSessionDraft({ stepIndex: 7 });
    const { database } = await renderApp({
      records: { sessionDrafts: [draft] },
    });
    for (const tab of ['Thoughts', 'Journal', 'Progress']) await pressTab(tab);
    await openAngerPath();
    await pressButton('Continue session 1');
    await waitUntilIdle();
    database.statements.length = 0;
    await pressButton('Finish');
    await waitUntilIdle();

    expect(screen.getByText('Ground gained')).toBeVisible();
    expect(database.statements.length).toBeLessThanOrEqual(20);
  });

  test('marks the end of the path on the seventh distinct session', async () => {
    const sessionCompletions = buildAngerCompletions([1, 2, 4, 5, 6, 7]);
    await renderPlayer({ ...LAST_PROMPT, sessionCompletions });
    await pressGuardedButton('Finish');

    expect(screen.getByText('Summit reached')).toBeVisible();
  });
});
