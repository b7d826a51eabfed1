import { screen } from '@testing-library/react-native';

import {
  buildThoughtRecord,
  pressButton,
  renderApp,
} from '../../../test/support';
import { openLibrary } from '../../../test/support/distortionActions';

function renderWithRecord() {
  const record = buildThoughtRecord({ distortionIds: ['labelling'] });
  return renderApp({ records: { thoughtRecords: [record] } });
}

function getTile(name) {
  return screen.getByRole('button', { name });
}

test('shows a record count only on a distortion that has records', async () => {
  await renderWithRecord();
  await openLibrary();

  expect(getTile('Labelling')).toHaveTextContent(/1 record$/);
  expect(getTile('Mental filter')).not.toHaveTextContent(/record/);
});

test('keeps the pages reachable after the counts fail to load', async () => {
  const app = await renderWithRecord();
  app.database.failOnce(/AS "labelling"/);
  await openLibrary();

  expect(screen.getByText('Your records didn’t load.')).toBeVisible();
  expect(getTile('Labelling')).toBeVisible();
});

test('loads the counts on retry', async () => {
  const app = await renderWithRecord();
  app.database.failOnce(/AS "labelling"/);
  await openLibrary();
  await pressButton('Try again');

  expect(getTile('Labelling')).toHaveTextContent(/1 record$/);
});
