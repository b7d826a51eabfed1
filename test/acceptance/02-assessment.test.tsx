import { screen } from '@testing-library/react-native';

import { ASSESSMENT_ITEMS } from '../../src/content/assessment';
import { pressButton, renderApp } from '../support';
import { rateStatement } from '../support/assessmentActions';

test('rating emotional control 1 and the rest 5 scores it 0 and recommends the anger path', async () => {
  await renderApp();
  await pressButton('Take assessment');
  for (const { facetId } of ASSESSMENT_ITEMS) {
    await rateStatement(
      facetId === 'emotional-control'
        ? 'Not at all like me'
        : 'Very much like me'
    );
  }
  await pressButton('See results');

  expect(
    screen.getByRole('heading', { name: 'Anger and emotion' })
  ).toBeVisible();
  expect(screen.getByLabelText(/Emotional control 0,/)).toBeVisible();
});
