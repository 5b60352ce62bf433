import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/checks/findChromium';

// A zone in which it is about noon, so that "today" lasts for the whole run.
const hoursPastNoon = new Date().getUTCHours() - 12;
const timezoneId = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;

export default defineConfig({
  globalSetup: './support/buildWeb.ts',
  outputDir: 'results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId,
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
