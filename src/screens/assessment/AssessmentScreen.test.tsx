import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  pressAndroidBack,
  pressButton,
  pressRadio,
  renderApp,
  settleApp,
  waitUntilIdle,
} from '../../../test/support';
import {
  buildAssessmentDraft,
  rateStatement,
} from '../../../test/support/assessmentActions';

async function startAssessment() {
  const app = await renderApp();
  await pressButton('Take assessment');
  return app;
}

async function resumeAssessment(answeredCount) {
  const app = await renderApp({
    records: { editorDrafts: [buildAssessmentDraft(answeredCount)] },
  });
  await pressButton('Continue');
  return app;
}

describe('rating', () => {
  test('shows the choice before it advances', async () => {
    await startAssessment();
    await pressRadio('Mostly like me');
    expect(screen.getByLabelText('Mostly like me')).toBeChecked();

    await waitUntilIdle();
    expect(screen.getByText('2 of 24')).toBeVisible();
  });

  test('answers one statement on a double tap', async () => {
    await startAssessment();
    await pressRadio('Mostly like me');
    await pressRadio('Mostly like me');
    await waitUntilIdle();

    expect(screen.getByText('2 of 24')).toBeVisible();
    expect(screen.getByLabelText('Mostly like me')).not.toBeChecked();
  });

  test('shows the previous statement and its rating on Back', async () => {
    await startAssessment();
    await rateStatement('Mostly like me');
    await pressButton('Back');

    expect(screen.getByText('1 of 24')).toBeVisible();
    expect(screen.getByLabelText('Mostly like me')).toBeChecked();
  });

  test('cancels a pending advance on Back', async () => {
    await resumeAssessment(4);
    await pressRadio('Mostly like me');
    await pressButton('Back');
    await waitUntilIdle();

    expect(screen.getByText('4 of 24')).toBeVisible();
  });

  if (Platform.OS === 'android') {
    test('steps back and then leaves on Android Back', async () => {
      await resumeAssessment(1);
      await pressAndroidBack();
      expect(screen.getByText('1 of 24')).toBeVisible();

      await pressAndroidBack();
      expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    });
  }
});

describe('draft', () => {
  test('resumes at statement 19 after a kill that follows answer 18 at once', async () => {
    const app = await resumeAssessment(17);
    await pressRadio('Mostly like me');
    await app.restartApp();
    await pressButton('Continue');

    expect(screen.getByText('19 of 24')).toBeVisible();
    expect(screen.getByText('Picked up where you left off.')).toBeVisible();
  });

  test('starts again after a discard', async () => {
    const { database } = await resumeAssessment(18);
    await pressButton('Discard');
    await pressButton('Yes, discard');

    expect(screen.getByText('1 of 24')).toBeVisible();
    expect(await database.selectRows('SELECT * FROM editor_drafts')).toEqual(
      []
    );
  });

  test('shows a retry instead of statement 1 when the draft fails to load', async () => {
    const { database } = await resumeAssessment(18);
    await pressButton('Close');
    database.failOnce(/form FROM editor_drafts/);
    await pressButton('Continue');
    await pressButton('Try again');

    expect(screen.getByText('19 of 24')).toBeVisible();
  });
});

describe('submitting', () => {
  test('enables "See results" once the last statement is rated', async () => {
    await resumeAssessment(23);
    expect(screen.getByLabelText('See results')).toBeDisabled();

    await rateStatement('Mostly like me');
    expect(screen.getByLabelText('See results')).toBeEnabled();
  });

  test('leaves no draft', async () => {
    const { database } = await resumeAssessment(23);
    await pressRadio('Mostly like me');
    await pressButton('See results');
    await waitUntilIdle();

    expect(await database.selectRows('SELECT * FROM editor_drafts')).toEqual(
      []
    );
  });

  test('writes once on a double tap', async () => {
    const { database } = await resumeAssessment(24);
    const submitButton = screen.getByLabelText('See results');
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
    await settleApp();

    expect(
      database.statements.filter(sql => /INTO assessment_results/.test(sql))
    ).toHaveLength(1);
  });

  test('keeps the answers after a failed write and saves them on retry', async () => {
    const { database } = await resumeAssessment(23);
    await rateStatement('Not at all like me');
    database.failOnce(/INTO assessment_results/);
    await pressButton('See results');
    await pressButton('Try again');

    expect(screen.getByLabelText(/Self-worth 33,/)).toBeVisible();
  });
});
