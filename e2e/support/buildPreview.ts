import { chromium } from '@playwright/test';

const BUILD_TIMEOUT_MS = 600_000;

/** Loads the preview once, so that no test's timeout includes Metro's first build. */
export default async function buildPreview(config) {
  const { baseURL, launchOptions, locale } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ locale });
    page.setDefaultTimeout(BUILD_TIMEOUT_MS);
    const failure = new Promise((_resolve, reject) => {
      page.on('pageerror', reject);
      page.on('response', async response => {
        if (response.status() === 500) reject(new Error(await response.text()));
      });
    });
    await Promise.race([
      failure,
      page.goto(baseURL).then(() => page.getByRole('button').first().waitFor()),
    ]);
  } finally {
    await browser.close();
  }
}
