import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const PORT = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  projects: [
    { name: 'checks', testMatch: '*.spec.ts' },
    { name: 'timing', testMatch: '*.timing.ts', workers: 1 },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: ['--disable-background-networking'],
    },
  },
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT} dist`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
    reuseExistingServer: !process.env.CI,
  },
});
