import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support';
import { openDistortion } from '../support/distortionActions';

test('distortion link: opens the editor with Labelling selected', async () => {
  await renderApp();
  await openDistortion('Labelling');
  await pressButton('Use in a thought record');
  await pressButton('Choose distortions');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    'Labelling'
  );
});
