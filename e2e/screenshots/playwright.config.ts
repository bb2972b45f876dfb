import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'scenes',
  testMatch: '*.ts',
  timeout: 240_000,
  fullyParallel: true,
  workers: '50%',
  use: { ...baseConfig.use, colorScheme: 'dark', deviceScaleFactor: 2, actionTimeout: 20_000 },
  webServer: [baseConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
});
