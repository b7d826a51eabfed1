import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressCheckbox,
  settleApp,
  waitUntilIdle,
} from '../../../test/support';
import {
  fillRequiredFields,
  openNewRecord,
  selectRecords,
} from '../../../test/support/thoughtRecordActions';

async function openFilledRecord() {
  const app = await openNewRecord();
  await fillRequiredFields();
  return app;
}

async function moveSlider(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await settleApp();
}

async function completeRecord(app) {
  await pressButton('Complete');
  const [row] = await selectRecords(app, 'emotions, distortionIds');
  return {
    emotions: JSON.parse(row.emotions),
    distortionIds: JSON.parse(row.distortionIds),
  };
}

async function pickLabelling() {
  await pressButton('Choose distortions');
  await waitUntilIdle();
  await pressCheckbox('Labelling');
  await pressButton('Use this one');
  await waitUntilIdle();
}

describe('emotions', () => {
  test('leaves the re-rating unset when only the first rating moves', async () => {
    const app = await openFilledRecord();
    await moveSlider('Hurt at the time', 80);
    const { emotions } = await completeRecord(app);

    expect(emotions).toEqual([{ name: 'Hurt', before: 80, after: null }]);
  });

  test('clamps both ratings to the range 0 to 100', async () => {
    const app = await openFilledRecord();
    await moveSlider('Hurt at the time', 140);
    await moveSlider('Hurt now', -5);
    const { emotions } = await completeRecord(app);

    expect(emotions).toEqual([{ name: 'Hurt', before: 100, after: 0 }]);
  });

  test('stores "No change" as a re-rating equal to the first', async () => {
    const app = await openFilledRecord();
    await pressCheckbox('Hurt: no change');
    const { emotions } = await completeRecord(app);

    expect(emotions).toEqual([{ name: 'Hurt', before: 50, after: 50 }]);
  });

  test('gives an added custom emotion its own slider', async () => {
    await openNewRecord();
    await pressButton('Your own');
    await enterText('Name the emotion', 'Sidelined');
    await pressButton('Add');

    expect(screen.getByLabelText('Sidelined at the time')).toBeVisible();
  });

  test('completes with a custom emotion that was typed but not added', async () => {
    const app = await openFilledRecord();
    await pressCheckbox('Hurt');
    await pressButton('Complete');
    await pressButton('Your own');
    await enterText('Name the emotion', 'Sidelined');
    const { emotions } = await completeRecord(app);

    expect(emotions).toEqual([{ name: 'Sidelined', before: 50, after: null }]);
  });

  test('autosaves a re-rating', async () => {
    await openFilledRecord();
    await moveSlider('Hurt now', 20);
    await pressButton('Close');
    await pressButton(/Unsaved/);

    expect(screen.getByText('50 → 20')).toBeVisible();
  });
});

describe('distortions', () => {
  test('stores a picked distortion', async () => {
    const app = await openFilledRecord();
    await pickLabelling();
    const { distortionIds } = await completeRecord(app);

    expect(distortionIds).toEqual(['labelling']);
  });

  test('shows the counter-question of a picked distortion', async () => {
    await openNewRecord();
    await pickLabelling();

    expect(screen.getByText(/^What exactly did I do/)).toBeVisible();
  });
});

test('pins the thought in the header once it has scrolled out of view', async () => {
  await openFilledRecord();
  fireEvent.scroll(screen.getByText('2 · Test'), {
    nativeEvent: { contentOffset: { y: 1_000 } },
  });
  await settleApp();

  expect(screen.getByTestId('pinned-thought')).toHaveTextContent(
    '“He has had enough of me.”'
  );
});
