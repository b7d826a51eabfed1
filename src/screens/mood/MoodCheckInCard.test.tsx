import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  buildMoodEntry,
  enterText,
  pressAndroidBack,
  pressButton,
  pressCheckbox,
  pressElement,
  pressRadio,
  renderApp,
  waitUntilIdle,
} from '../../../test/support';

async function startCheckIn(note) {
  const app = await renderApp();
  await pressButton('Low');
  await waitUntilIdle();
  await enterText('Note', note);
  return app;
}

/** Uses Back on Android, and the Close button on iOS. */
async function dismissSheet() {
  await (Platform.OS === 'android' ? pressAndroidBack() : pressButton('Close'));
  await waitUntilIdle();
}

function selectEntries({ database }, columns) {
  return database.selectRows(`SELECT ${columns} FROM mood_entries`);
}

describe('saving', () => {
  test('stores the mood, the tags and the note', async () => {
    const app = await startCheckIn('Late finish.');
    await pressCheckbox('Work');
    await pressButton('Your own');
    await enterText('Your own tag', 'Night shift');
    await pressButton('Add');
    await pressButton('Save check-in');

    expect(await selectEntries(app, 'mood, tags, note')).toEqual([
      { mood: 2, tags: '["Work","Night shift"]', note: 'Late finish.' },
    ]);
  });

  test('requires a mood', async () => {
    const app = await renderApp();
    await pressButton('Check in');
    await pressButton('Save check-in');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Pick the face that comes closest.'
    );

    await pressRadio('Great');
    await pressButton('Save check-in');
    expect(await selectEntries(app, 'mood')).toEqual([{ mood: 5 }]);
  });

  test('rejects a note of 20,001 characters', async () => {
    const app = await startCheckIn('a'.repeat(20_001));
    await pressButton('Save check-in');

    expect(
      screen.getByText('Your note is too long to save.')
    ).toBeOnTheScreen();
    expect(await selectEntries(app, 'id')).toEqual([]);
  });

  test('ignores a second tap on Save while the sheet closes', async () => {
    const app = await startCheckIn('');
    const saveButton = screen.getByRole('button', { name: 'Save check-in' });
    await pressElement(saveButton);
    await pressElement(saveButton);

    expect(await selectEntries(app, 'updatedAt')).toEqual([
      { updatedAt: null },
    ]);
  });

  test('saves the same input on a retry after a failed write', async () => {
    const app = await startCheckIn('Still here');
    app.database.failOnce(/INTO mood_entries/);
    await pressButton('Save check-in');
    await pressButton('Try again');

    expect(await selectEntries(app, 'note')).toEqual([{ note: 'Still here' }]);
  });
});

describe('an unsaved check-in', () => {
  test.each(['Check in', 'Finish your unsaved check-in'])(
    'is resumed by "%s"',
    async buttonName => {
      await startCheckIn('The last word');
      await dismissSheet();
      await pressButton(buttonName);

      expect(screen.getByLabelText('Note')).toHaveDisplayValue('The last word');
    }
  );

  test('is not resumed by a face', async () => {
    await startCheckIn('Unfinished');
    await dismissSheet();
    await pressButton('Good');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test('is not created by the preselected face alone', async () => {
    await startCheckIn('');
    await dismissSheet();

    expect(screen.queryByText('Finish your unsaved check-in')).toBeNull();
  });

  test('is replaced by an empty form when discarded', async () => {
    const { database } = await startCheckIn('Unfinished');
    await dismissSheet();
    await pressButton('Check in');
    await pressButton('Discard');
    await pressButton('Yes, discard');
    await waitUntilIdle();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
    expect(await database.selectRows('SELECT * FROM editor_drafts')).toEqual(
      []
    );
  });
});

test('offers a custom tag from an earlier check-in', async () => {
  await renderApp({
    records: { moodEntries: [buildMoodEntry({ tags: ['Guitar'] })] },
  });
  await pressButton('Good');

  expect(screen.getByRole('checkbox', { name: 'Guitar' })).not.toBeChecked();
});

test('shows a retry instead of an empty form after a failed read', async () => {
  const app = await renderApp();
  app.database.failOnce(/FROM editor_drafts/);
  await pressButton('Good');
  expect(screen.queryByLabelText('Note')).toBeNull();

  await pressButton('Try again');
  expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
});
