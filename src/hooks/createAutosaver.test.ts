import { createAutosaver } from './createAutosaver';

function createTestAutosaver() {
  jest.useFakeTimers();
  const callbacks = {
    writeValue: jest.fn(async () => undefined),
    onFailure: jest.fn(),
    onRecovery: jest.fn(),
  };
  return { autosaver: createAutosaver(callbacks), ...callbacks };
}

test('writes only the last of several quick changes', async () => {
  const { autosaver, writeValue } = createTestAutosaver();
  autosaver.scheduleWrite('a');
  autosaver.scheduleWrite('ab');
  await jest.runAllTimersAsync();

  expect(writeValue.mock.calls).toEqual([['ab']]);
});

test('writes within three seconds of uninterrupted typing', async () => {
  const { autosaver, writeValue } = createTestAutosaver();
  for (let keystroke = 1; keystroke <= 30; keystroke += 1) {
    autosaver.scheduleWrite(keystroke);
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(writeValue.mock.calls).toEqual([[30]]);
});

test('writes nothing when the debounce elapses during a save', async () => {
  const { autosaver, writeValue } = createTestAutosaver();
  autosaver.scheduleWrite('text');
  await autosaver.finishEditing(() => jest.runAllTimersAsync());
  await autosaver.flushWrite();

  expect(writeValue).not.toHaveBeenCalled();
});

test('writes the value after a failed save', async () => {
  const { autosaver, writeValue } = createTestAutosaver();
  autosaver.scheduleWrite('text');
  const save = autosaver.finishEditing(() =>
    Promise.reject(new Error('Save failed'))
  );

  await expect(save).rejects.toThrow('Save failed');
  expect(writeValue.mock.calls).toEqual([['text']]);
});

test('writes the same value on retry after a failed write', async () => {
  const { autosaver, writeValue, onFailure } = createTestAutosaver();
  writeValue.mockRejectedValueOnce(new Error('Write failed'));
  autosaver.scheduleWrite('text');
  await autosaver.flushWrite();
  const [retry] = onFailure.mock.lastCall;
  await retry();

  expect(writeValue.mock.calls).toEqual([['text'], ['text']]);
});

test('reports recovery when a save follows a failed write', async () => {
  const { autosaver, writeValue, onRecovery } = createTestAutosaver();
  writeValue.mockRejectedValueOnce(new Error('Write failed'));
  autosaver.scheduleWrite('text');
  await autosaver.flushWrite();
  await autosaver.finishEditing(async () => undefined);

  expect(onRecovery).toHaveBeenCalledTimes(1);
});
