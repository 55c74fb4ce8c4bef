import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

const API_PORT = process.env.E2E_API_PORT ?? '8090';
const APP_PORT = process.env.E2E_APP_PORT ?? '8091';
const DATABASE_URL = process.env.E2E_DATABASE_URL ?? 'postgresql://localhost/esen_e2e';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const API_URL = `http://localhost:${API_PORT}`;

/** Shared by the journeys and the screenshots. A server that already has its port is reused. */
export const baseConfig = {
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: execFileSync('which', ['chromium']).toString().trim() },
  },
  webServer: [
    {
      // Routine log lines would bury the test report.
      command: `npm run -s dev:server -- --reset 2>&1 | grep --line-buffered -vE '^(INFO:|Email to|Push to)' >&2`,
      cwd: PROJECT_DIRECTORY,
      env: { PORT: API_PORT, DATABASE_URL },
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      command: `npx expo export -p web --no-minify && npx expo serve --port ${APP_PORT}`,
      cwd: path.join(PROJECT_DIRECTORY, 'dev'),
      port: Number(APP_PORT),
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
  ],
} satisfies PlaywrightTestConfig;
