import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 4173;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testMatch: ['flows.spec.ts', 'accessibility.spec.ts'] },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testMatch: 'benchmark.spec.ts', workers: 1, timeout: 300_000 },
  ],
  webServer: {
    command: `serve dev/dist --listen tcp://127.0.0.1:${PORT} --no-clipboard --no-request-logging --no-compression`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
  },
});
