import type { Page } from '@playwright/test';
import { test as baseTest } from '../../support/fixtures';
import { installPauseControl } from './pauseControl';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
/** Longer than the app's transitions, which a resize also starts. */
const TRANSITION_TIMEOUT_MS = 450;

export const test = baseTest.extend({
  async page({ page }, providePage) {
    await page.addInitScript(installPauseControl);
    await providePage(page);
  },
});

/** Pauses the app, and writes `screenshots/<sceneName>-<color scheme>-<width>.png` four times. */
export async function captureScene(page: Page, sceneName: string): Promise<void> {
  await page.evaluate(() => window.setAppPaused(true));
  for (const viewport of [LARGE_PHONE, SMALL_PHONE]) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await page.screenshot({
        path: `screenshots/${sceneName}-${colorScheme}-${viewport.width}.png`,
      });
    }
  }
  await page.setViewportSize(LARGE_PHONE);
  await page.evaluate(() => window.setAppPaused(false));
}

/** Captures the scene as soon as `text` is visible. */
export async function captureAtText(
  page: Page,
  sceneName: string,
  text: string | RegExp,
): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScene(page, sceneName);
}
