import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/scripts/findChromium';

const STATIC_PREVIEW_PORT = 8097;
/** Set PREVIEW_URL to test a preview that is already running, instead of a fresh static export. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: 'build/playwright',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e/journeys' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${STATIC_PREVIEW_PORT}`,
    viewport: { width: 390, height: 780 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `tsx dev/scripts/exportPreview.ts && sirv dev/dist --quiet --host 127.0.0.1 --port ${STATIC_PREVIEW_PORT}`,
        url: `http://127.0.0.1:${STATIC_PREVIEW_PORT}`,
        timeout: 600_000,
      },
});
