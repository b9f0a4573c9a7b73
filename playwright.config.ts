import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium.mts';
import { getDevPorts } from './scripts/devPorts.mts';

const ports = getDevPorts(Number(process.env.E2E_API_PORT ?? 8200));
const STARTUP_TIMEOUT_MS = 300_000;

export default defineConfig({
  testDir: 'e2e',
  // The tests share one server clock.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  metadata: { apiUrl: `http://127.0.0.1:${ports.api}` },
  use: {
    baseURL: `http://localhost:${ports.preview}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/*.screenshots.ts' },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev --scratch e2e_${ports.api}`,
      cwd: 'apps/server',
      env: {
        DEV_API_PORT: String(ports.api),
        DEV_START_TIME: '2027-03-08T08:00:00',
        TDX_CLIENT_ID: '',
      },
      url: `http://127.0.0.1:${ports.api}/health`,
      reuseExistingServer: !process.env.CI,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command: `npx expo start --no-dev --port ${ports.preview}`,
      cwd: 'apps/mobile/dev/browser',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      port: ports.preview,
      reuseExistingServer: !process.env.CI,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
