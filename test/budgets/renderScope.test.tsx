import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressCheckbox,
  renderApp,
  settleApp,
  waitUntilIdle,
} from '../support';

function listVisibleLeaves() {
  return screen.UNSAFE_root.findAll(node =>
    ['Text', 'TextInput', 'RNCSlider'].includes(node.type)
  );
}

/** Returns the labels of the texts and controls that `action` re-renders. */
async function listRenderedLabels(action) {
  await waitUntilIdle();
  const previousProps = new Set(listVisibleLeaves().map(node => node.props));
  await action();
  return listVisibleLeaves()
    .filter(({ props }) => !previousProps.has(props))
    .map(
      ({ props }) =>
        props['aria-label'] ?? props.accessibilityLabel ?? props.children
    );
}

test.each([
  ['Write', 'Entry', ['Entry']],
  ['Check in', 'Note', ['Note']],
  [
    'Reframe',
    'Situation',
    ['Situation', expect.stringMatching(/\?$/), 'Situation'],
  ],
])(
  'after "%s", a keystroke re-renders only the field %s',
  async (button, label, expectedLabels) => {
    await renderApp();
    await pressButton(button);
    await enterText(label, 'a');

    expect(await listRenderedLabels(() => enterText(label, 'ab'))).toEqual(
      expectedLabels
    );
  }
);

test('a slider drag re-renders only the two sliders of its emotion', async () => {
  await renderApp();
  await pressButton('Reframe');
  await pressCheckbox('Angry');
  await pressCheckbox('Hurt');

  const labels = await listRenderedLabels(() => {
    fireEvent(screen.getByLabelText('Angry at the time'), 'valueChange', 80);
    return settleApp();
  });

  expect(labels).toEqual([
    'Angry',
    '80',
    'Angry at the time',
    'Angry',
    'Was 80',
    'Angry now',
    'No change',
  ]);
});
