import { screen } from '@testing-library/react-native';

import {
  buildAngerCompletions,
  pressButton,
  pressTab,
  renderApp,
} from '../../../test/support';
import { openAngerPath } from '../../../test/support/sessionActions';

async function renderPathDetail(completedOrders = [], activePathId = null) {
  const app = await renderApp({
    records: { sessionCompletions: buildAngerCompletions(completedOrders) },
    settings: { activePathId },
  });
  await openAngerPath();
  return app;
}

async function getActivePathId({ database }) {
  const [row] = await database.selectRows('SELECT activePathId FROM settings');
  return row.activePathId;
}

test('names the state of each session', async () => {
  await renderPathDetail([1, 4]);
  const rows = screen.getAllByRole('button', { name: /^Session [1-5]:/ });

  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'Session 1: Know your warning signs. Completed 1 Jan',
    'Session 2: Step out, come back. Up next · 7 min',
    'Session 3: Check the story. Best after session\u00A02 · 8\u00A0min',
    'Session 4: From demand to preference. Completed 2 Jan',
    'Session 5: Say it straight. 8 min',
  ]);
});

test('opens a session that is locked by order', async () => {
  await renderPathDetail();
  await pressButton(/^Session 7:/);

  expect(screen.getByText('Decide while you are calm')).toBeVisible();
});

test('shows the task of the most recent session', async () => {
  await renderPathDetail([3, 2]);

  expect(screen.getByText(/^At a calm moment, tell one person/)).toBeVisible();
});

test('leads from a finished path to the list', async () => {
  await renderPathDetail([1, 2, 3, 4, 5, 6, 7]);
  await pressButton('Choose another path');

  expect(
    screen.getByRole('button', { name: /^Anger.*100% complete/ })
  ).toBeVisible();
});

describe('the active path', () => {
  test('is marked in the list after "Make this my path"', async () => {
    await renderPathDetail([], 'anxiety');
    await pressButton('Make this my path');
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: /^Your path. Anger/ })
    ).toBeVisible();
  });

  test('is stored by the retry of a failed write', async () => {
    const app = await renderPathDetail();
    app.database.failOnce(/INSERT INTO settings/);
    await pressButton('Make this my path');
    await pressButton('Try again');

    expect(await getActivePathId(app)).toBe('anger');
  });

  test('is set by beginning a session when there is none', async () => {
    await renderPathDetail();
    await pressButton('Begin session 1');
    await pressButton('Close');
    await pressButton('Back');
    await pressTab('Home');

    expect(screen.getByText('Know your warning signs')).toBeVisible();
  });

  test('is kept when a session of another path begins', async () => {
    const app = await renderPathDetail([], 'anxiety');
    await pressButton('Begin session 1');

    expect(await getActivePathId(app)).toBe('anxiety');
  });
});
