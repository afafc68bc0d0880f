import { defineConfig } from '@playwright/test';
import { chromiumPath } from '../support/browser.js';

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../../test-results',
  globalSetup: './support/build.js',
  workers: 2,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000, launchOptions: { executablePath: chromiumPath() } },
  projects: [
    { name: '24h', use: { locale: 'en-GB' } },
    { name: '12h', use: { locale: 'en-US' }, grep: /Acceptance/ },
  ],
});
