import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: 'test-results',
  fullyParallel: true,
  projects: [{ name: 'pdf', testDir: 'tests/pdf', timeout: 180_000 }],
});
