import { defineConfig } from '@playwright/test';
import { PHONE_SIZE } from './tools/drive/Phone';
import { findChromium } from './tools/findChromium.mjs';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  globalSetup: './tests/e2e/servePreview.ts',
  expect: { timeout: 15_000 },
  projects: [
    { name: 'pdf', testDir: 'tests/pdf', timeout: 240_000 },
    {
      name: 'e2e',
      testDir: 'tests/e2e',
      timeout: 120_000,
      use: {
        viewport: PHONE_SIZE,
        hasTouch: true,
        actionTimeout: 20_000,
        launchOptions: { executablePath: findChromium() },
      },
    },
  ],
});
