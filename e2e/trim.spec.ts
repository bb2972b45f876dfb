import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { CLIP_LABEL, openProjectWithClip } from './support/steps';
import { dragTouch, getCenterPoint, moveTouches } from './support/touch';

/** The sheet shows the clip's 8 beats in 322 points. */
const BEAT_WIDTH = 322 / 8;

async function getHandlePoint(page: Page, name: string) {
  const handle = page.getByRole('slider', { name });
  // A trial waits until the handle has stopped moving.
  await handle.tap({ trial: true });
  return getCenterPoint(handle);
}

async function dragHandle(page: Page, name: string, distance: number): Promise<void> {
  const start = await getHandlePoint(page, name);
  await dragTouch(page, start, { x: start.x + distance, y: start.y });
}

test.beforeEach(async ({ page }) => {
  await openProjectWithClip(page);
  await page.getByLabel(CLIP_LABEL).tap();
  await page.getByRole('button', { name: 'Trim' }).tap();
});

test('the trim handles snap to beats, and the end handle shortens the clip', async ({ page }) => {
  await dragHandle(page, 'Trim start', 1.3 * BEAT_WIDTH);
  await expect(page.getByText('1 bar 3 beats')).toBeVisible();
  await dragHandle(page, 'Trim end', -4.3 * BEAT_WIDTH);
  await expect(page.getByText('3 beats', { exact: true })).toBeVisible();

  // Chromium drops a tap that directly follows a fast drag, because it ends the fling.
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByLabel('riff.wav, Track 1, bar 1', { exact: true })).toBeVisible();
});

test('a free trim handle moves by milliseconds after zooming in', async ({ page }) => {
  await page.getByRole('radio', { name: 'Free' }).tap();
  for (let tapCount = 0; tapCount < 6; tapCount++) {
    await page.getByRole('button', { name: 'Zoom in' }).tap();
  }

  // One point is now one frame, and 96 frames are 2 ms.
  await dragHandle(page, 'Trim start', 100);

  await expect(page.getByText('3.998 s')).toBeVisible();
});

test('a pinch with one finger on a trim handle zooms and does not trim', async ({ page }) => {
  const { x, y } = await getHandlePoint(page, 'Trim start');
  await expect(page.getByText('2.4', { exact: true })).toBeVisible();

  await moveTouches(page, [
    [
      { x, y },
      { x: x + 30, y },
    ],
    [
      { x: x + 60, y },
      { x: x + 260, y },
    ],
  ]);

  await expect(page.getByText('2.4', { exact: true })).toBeHidden();
  await expect(page.getByText('1.3', { exact: true })).toBeVisible();
  await expect(page.getByText('4.00 s')).toBeVisible();
});
