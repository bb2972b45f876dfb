import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { CLIP_LABEL, openProjectWithClip } from './support/steps';
import { dragTouch, getCenterPoint, moveTouches } from './support/touch';

/** In points, at the default zoom. */
const BAR_WIDTH = 61;
const ROW_HEIGHT = 108;
const HOLD_MS = 800;

function getByExactLabel(page: Page, label: string) {
  return page.getByLabel(label, { exact: true });
}

function getCenter(page: Page, label: string) {
  return getCenterPoint(getByExactLabel(page, label));
}

test.beforeEach(async ({ page }) => {
  await openProjectWithClip(page);
  await getByExactLabel(page, 'Add track').click();
});

test('a clip moves to another bar and track after a hold', async ({ page }) => {
  const { x, y } = await getCenter(page, CLIP_LABEL);

  await dragTouch(page, { x, y }, { x: x + 2 * BAR_WIDTH, y: y + ROW_HEIGHT }, HOLD_MS);

  await expect(getByExactLabel(page, 'riff.wav, Track 2, bars 3 to 4')).toBeVisible();
});

test('a selected clip moves without a hold', async ({ page }) => {
  await getByExactLabel(page, CLIP_LABEL).tap();
  await expect(page.getByTestId('end-handle')).toBeVisible();
  const { x, y } = await getCenter(page, CLIP_LABEL);

  await dragTouch(page, { x, y }, { x: x + BAR_WIDTH, y });

  await expect(getByExactLabel(page, 'riff.wav, Track 1, bars 2 to 3')).toBeVisible();
});

test('an edge handle resizes a clip', async ({ page }) => {
  await getByExactLabel(page, CLIP_LABEL).tap();
  const { x, y } = await getCenterPoint(page.getByTestId('end-handle'));

  await dragTouch(page, { x, y }, { x: x - BAR_WIDTH, y });

  await expect(getByExactLabel(page, 'riff.wav, Track 1, bar 1')).toBeVisible();
});

test('a drag on the ruler sets the loop', async ({ page }) => {
  const { x, y } = await getCenter(page, 'Ruler, bar 3');
  const startX = x - BAR_WIDTH / 2;

  await dragTouch(page, { x: startX, y }, { x: startX + 1.55 * BAR_WIDTH, y });

  await expect(getByExactLabel(page, 'Loop')).toBeChecked();
  await expect
    .poll(() => page.getByTestId('loop-range').boundingBox())
    .toMatchObject({
      x: expect.closeTo(startX, 0),
      width: expect.closeTo(2 * BAR_WIDTH, 0),
    });
});

for (const label of ['Track 2, bar 2', CLIP_LABEL]) {
  test(`a swipe from "${label}" scrolls the lanes and the ruler together`, async ({ page }) => {
    const { x, y } = await getCenter(page, label);

    await dragTouch(page, { x, y }, { x: x - 2 * BAR_WIDTH, y });

    await expect(getByExactLabel(page, 'Ruler, bar 1')).not.toBeInViewport();
    await expect(async () => {
      const cellCenter = await getCenter(page, 'Track 2, bar 9');
      expect((await getCenter(page, 'Ruler, bar 9')).x).toBeCloseTo(cellCenter.x, 1);
    }).toPass();
  });
}

test('a two-finger scroll on a trackpad moves to later bars', async ({ page }) => {
  await getByExactLabel(page, 'Track 2, bar 2').evaluate((cell) => {
    for (let stepIndex = 0; stepIndex < 5; stepIndex++) {
      cell.dispatchEvent(new WheelEvent('wheel', { bubbles: true, deltaX: 40 }));
    }
  });

  await expect(getByExactLabel(page, 'Ruler, bar 1')).not.toBeInViewport();
});

test('a pinch zooms around its focal point', async ({ page }) => {
  const { x, y } = await getCenter(page, 'Track 2, bar 3');

  await moveTouches(page, [
    [
      { x: x - 10, y },
      { x: x - 95, y },
    ],
    [
      { x: x + 10, y },
      { x: x + 95, y },
    ],
  ]);

  const cell = getByExactLabel(page, 'Ruler, bar 3');
  await expect.poll(async () => (await cell.boundingBox())?.width).toBeCloseTo(2 * BAR_WIDTH, 0);
  expect(Math.abs((await getCenterPoint(cell)).x - x)).toBeLessThan(10);
});
