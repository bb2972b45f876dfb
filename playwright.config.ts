import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8199;

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  // The flows record and play in real time, so they must not compete for the CPU.
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    permissions: ['microphone'],
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  // PREVIEW_URL points the flows at a preview that is already running.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run build:preview && expo serve dev --port ${PORT}`,
        port: PORT,
        timeout: 600_000,
      },
});
