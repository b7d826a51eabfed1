import { test } from '../support/test';
import { measureUntilText, throttleCpu } from './measure';

const CPU_SLOWDOWN = 4;
const TYPED_TEXT = ' and then I went back home';
const INITIAL_LENGTH = 19_900;

// Each pattern matches only once the tab shows its data.
const TAB_PATTERNS = {
  Paths: /Know what it is all for\d+%/,
  Thoughts: /\d+ → \d+/,
  Distortions: /\d records/,
  Journal: /Write about thisJanuary/,
  Progress: /best streak/,
  Mood: /By weekday/,
};

async function measureTyping(app, page) {
  const body = 'It was a long day, and I can’t say why. '.repeat(500);
  await app.pressButton('New entry');
  await app.enterText('Entry', body.slice(0, INITIAL_LENGTH));
  const durations = [];
  for (const [index, character] of [...TYPED_TEXT].entries()) {
    const counter = new RegExp(
      `${(INITIAL_LENGTH + index + 1).toLocaleString('en')} of`
    );
    durations.push(
      await measureUntilText(page, counter, () => page.keyboard.type(character))
    );
  }
  return durations.sort((a, b) => a - b);
}

for (const scenario of ['sample', 'large']) {
  test(`times the screens with the ${scenario} scenario`, async ({
    app,
    page,
  }) => {
    const timings = {};
    await app.openApp({ scenario });
    await page
      .getByText(/best \d+/)
      .first()
      .waitFor();
    await throttleCpu(page, CPU_SLOWDOWN);

    for (const [tab, pattern] of Object.entries(TAB_PATTERNS)) {
      timings[`Open ${tab}`] = await measureUntilText(page, pattern, () =>
        app.pressTab(tab)
      );
    }

    await app.pressTab('Journal');
    const searchField = app.findControl('searchbox', 'Search your journal');
    timings['Search, no match'] = await measureUntilText(
      page,
      /Nothing matches/,
      () => searchField.fill('zeppelin')
    );
    timings['Search, match'] = await measureUntilText(
      page,
      /Journal\W*[A-Z][a-z]+( \d{4})?(Mon|Tue|Wed|Thu|Fri|Sat|Sun)/,
      () => searchField.fill('river')
    );

    const durations = await measureTyping(app, page);
    timings['Keystroke, median'] = durations[Math.floor(durations.length / 2)];
    timings['Keystroke, slowest'] = durations.at(-1);
    console.table(timings);
  });
}
