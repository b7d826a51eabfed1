import { screen } from '@testing-library/react-native';

import {
  buildSessionCompletion,
  pressButton,
  renderApp,
  waitUntilIdle,
} from '../../../test/support';
import {
  advanceSteps,
  openAngerPath,
} from '../../../test/support/sessionActions';

async function renderAnswers() {
  const sessionCompletions = [
    { localDate: '2027-01-01', answers: { triggers: 'Answer one' } },
    { localDate: '2027-01-05', answers: { triggers: 'Answer two' } },
  ].map(buildSessionCompletion);
  await renderApp({ records: { sessionCompletions } });
  await openAngerPath();
  await pressButton(/^Session 1:/);
}

function listAnswers() {
  return screen.queryAllByText(/^Answer /).map(text => text.props.children);
}

test('lists the answers of every completion, newest first', async () => {
  await renderAnswers();

  expect(listAnswers()).toEqual(['Answer two', 'Answer one']);
});

test('repeats the session with blank prompts', async () => {
  await renderAnswers();
  await pressButton('Repeat this session');
  await advanceSteps(2);

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
});

test('clears the answers after confirmation', async () => {
  await renderAnswers();
  await pressButton('Clear answers');
  await pressButton('Clear');
  await waitUntilIdle();

  expect(screen.getAllByText('No written answers.')).toHaveLength(2);
});

test('keeps the answers when the confirmation is cancelled', async () => {
  await renderAnswers();
  await pressButton('Clear answers');
  await pressButton('Cancel');
  await waitUntilIdle();

  expect(listAnswers()).toHaveLength(2);
});
