import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import which from 'which';

const PORT = 8199;
/** Metro's default is one worker on two cores. */
const EXPORT_OPTIONS = `--platform web --no-minify --max-workers ${availableParallelism()}`;

// Playwright sets FORCE_COLOR in its child processes, and Node warns when both are set.
delete process.env.NO_COLOR;

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  // The flows mostly wait. They record in real time, so more workers could cause dropouts.
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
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
        command: `expo export ${EXPORT_OPTIONS} dev && expo serve dev/dist --port ${PORT}`,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        port: PORT,
        timeout: 600_000,
      },
});
