import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

/** Runs alone, on a production bundle. */
export default defineConfig({
  ...baseConfig,
  workers: 1,
  timeout: 240_000,
  globalSetup: '../support/buildPreview.ts',
  projects: [{ name: 'timings' }],
  webServer: {
    ...baseConfig.webServer,
    command: `${baseConfig.webServer.command} --no-dev`,
    reuseExistingServer: false,
  },
});
