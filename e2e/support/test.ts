import { test as baseTest, expect } from '@playwright/test';

const DEFAULT_NOW = '2027-01-08T18:40:00Z';
const LAUNCH_TIMEOUT_MS = 120_000;

function isExternalUrl(url) {
  const { protocol, hostname } = new URL(url);
  return protocol.startsWith('http') && hostname !== 'localhost';
}

function createAppDriver(page) {
  function findControl(role, name) {
    return page.getByRole(role, { name, exact: true });
  }

  function waitForLaunch() {
    return page
      .getByRole('button')
      .first()
      .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  return {
    /** `parameters` are the preview's query parameters. */
    async openApp({ now = DEFAULT_NOW, ...parameters } = {}) {
      await page.clock.setSystemTime(new Date(now));
      await page.goto(`/?${new URLSearchParams(parameters)}`);
      await waitForLaunch();
    },
    async restartApp() {
      await page.goto('/');
      await waitForLaunch();
    },
    findControl,
    /** Skips the screens that stay mounted behind the focused one. */
    findText: text =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':not([aria-hidden=true] *)'))
        .filter({ visible: true }),
    pressButton: name => findControl('button', name).click(),
    pressTab: name => findControl('tab', name).click(),
    enterText: (label, text) => findControl('textbox', label).fill(text),
    async waitForSheet() {
      const closeButton = page.getByRole('dialog').getByLabel('Close');
      await expect(closeButton).toBeInViewport();
      const handle = await closeButton.elementHandle();
      await handle.waitForElementState('stable');
    },
    /** `operation` is `read`, `write`, `export` or `pick`. */
    failNextOperation: operation =>
      page.evaluate(
        value => (window.faults.failingOperation = value),
        operation
      ),
    suspendReads: () =>
      page.evaluate(() => (window.faults.suspendsReads = true)),
  };
}

/** Fails a test that logs a console error or sends a request off localhost. */
export const test = baseTest.extend({
  async app({ page }, runTest) {
    const violations = [];
    page.on('pageerror', error => violations.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') violations.push(message.text());
    });
    page.on('request', request => {
      if (isExternalUrl(request.url())) violations.push(request.url());
    });

    await runTest(createAppDriver(page));

    expect(violations).toEqual([]);
  },
});

export { expect };
