import { test as baseTest, expect } from '@playwright/test';

const DEFAULT_NOW = '2027-01-08T18:40:00Z';
const IDLE_PERIOD_MS = 400;
const LAUNCH_TIMEOUT_MS = 120_000;

function isExternalUrl(url) {
  const { protocol, hostname } = new URL(url);
  return protocol.startsWith('http') && hostname !== 'localhost';
}

/** A read that the current screen has yet to start would consume the next fault. */
function waitForIdleDatabase(page) {
  return page.evaluate(async idlePeriodMs => {
    let statementCount;
    while (statementCount !== window.faults.statementCount) {
      statementCount = window.faults.statementCount;
      await new Promise(resolve => requestIdleCallback(resolve));
      await new Promise(resolve => setTimeout(resolve, idlePeriodMs));
    }
  }, IDLE_PERIOD_MS);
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
    async failNextOperation(operation) {
      await waitForIdleDatabase(page);
      await page.evaluate(
        value => (window.faults.failingOperation = value),
        operation
      );
    },
    async suspendReads() {
      await waitForIdleDatabase(page);
      await page.evaluate(() => (window.faults.suspendsReads = true));
    },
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
