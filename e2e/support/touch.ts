import type { Locator, Page } from '@playwright/test';

const DRAG_STEP_COUNT = 12;
const FRAME_MS = 16;

interface Point {
  x: number;
  y: number;
}

export async function getCenterPoint(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one finger along each path with real touch events, after holding still for `holdMs`. */
export async function moveTouches(
  page: Page,
  paths: [start: Point, end: Point][],
  holdMs = 0,
): Promise<void> {
  const listPoints = (progress: number) =>
    paths.map(([start, end]) => ({
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    }));

  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: listPoints(0),
  });
  await page.waitForTimeout(holdMs);
  for (let stepIndex = 1; stepIndex <= DRAG_STEP_COUNT; stepIndex++) {
    const touchPoints = listPoints(stepIndex / DRAG_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    await page.waitForTimeout(FRAME_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function dragTouch(page: Page, start: Point, end: Point, holdMs = 0): Promise<void> {
  return moveTouches(page, [[start, end]], holdMs);
}
