import AsyncStorage from '@react-native-async-storage/async-storage';

import { createLauncher } from '../../test/support/androidWidget';
import { createTestServices } from '../../test/support/testServices';
import { writeStoredState } from './stateStorage';

const FIRST_QUOTE = /^We grow brave by getting used to/;
const JANUARY_8_QUOTE = /^Quarrels would soon be over/;
const JANUARY_9_QUOTE = /^A wise leader weighs/;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-08T18:40:00Z'));
  await AsyncStorage.clear();
});

async function drawWidget({
  services = createTestServices(),
  widgetAction = undefined,
} = {}) {
  const launcher = createLauncher(services);
  await launcher.runTask(widgetAction);
  return launcher.getWidget();
}

test.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
  'draws the quote of the day at full opacity on %s with no stored state',
  async widgetAction => {
    expect(await drawWidget({ widgetAction })).toMatchObject({
      card: { backgroundColor: '#ff0D1016' },
      quote: { text: expect.stringMatching(JANUARY_8_QUOTE) },
      author: { text: 'François de La Rochefoucauld' },
      source: { text: ' · Maxims 496' },
    });
  }
);

test('uses the local date', async () => {
  const services = createTestServices('Pacific/Auckland');

  expect((await drawWidget({ services })).quote.text).toMatch(JANUARY_9_QUOTE);
});

test('applies the stored quoteOffset', async () => {
  await writeStoredState({ opacity: 100, quoteOffset: 1 });

  expect((await drawWidget()).quote.text).toMatch(JANUARY_9_QUOTE);
});

test('draws the first quote at full opacity when the read fails', async () => {
  await writeStoredState({ opacity: 20, quoteOffset: 0 });
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Read failed'));

  expect(await drawWidget()).toMatchObject({
    card: { backgroundColor: '#ff0D1016' },
    quote: { text: expect.stringMatching(FIRST_QUOTE) },
  });
});

test('draws the first quote when the stored state is invalid', async () => {
  await writeStoredState({ opacity: 0, quoteOffset: 0 });

  expect((await drawWidget()).quote.text).toMatch(FIRST_QUOTE);
});

test('keeps the text opaque and shadowed at 5%', async () => {
  await writeStoredState({ opacity: 5, quoteOffset: 0 });

  expect(await drawWidget()).toMatchObject({
    card: { backgroundColor: '#0d0D1016' },
    quote: { color: '#FFFFFF', shadow: { color: '#000000' } },
  });
});

test('shrinks the quote to fit instead of truncating it', async () => {
  const { quote } = await drawWidget();

  expect(quote.adjustsFontSizeToFit).toBe(true);
  expect(quote).not.toHaveProperty('maxLines');
});

test('opens footing://quote on a tap', async () => {
  expect((await drawWidget()).card).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'footing://quote' },
  });
});

test('labels the widget with the quote and its attribution', async () => {
  expect((await drawWidget()).card.accessibilityLabel).toBe(
    'Quarrels would soon be over if the fault lay on one side alone. François de La Rochefoucauld, Maxims 496'
  );
});

test('does not open the database', async () => {
  const services = createTestServices();
  await drawWidget({ services });

  expect(services.database.statements).toEqual([]);
});
