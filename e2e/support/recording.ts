import { expect, type Page } from '@playwright/test';

async function getPlayheadBarNumber(page: Page): Promise<number> {
  const label = await page.getByLabel(/^Position: /).getAttribute('aria-label');
  return Number(label?.match(/bar (\d+)/)?.[1]);
}

export async function waitForPlayheadBar(page: Page, barNumber: number): Promise<void> {
  await expect
    .poll(() => getPlayheadBarNumber(page), { intervals: [100] })
    .toBeGreaterThanOrEqual(barNumber);
}

/** Records at the selected cell, and stops soon after `barCount` whole bars. */
export async function recordTake(page: Page, barCount: number): Promise<void> {
  const recordButton = page.getByRole('button', { name: 'Record', exact: true });
  const startBarNumber = await getPlayheadBarNumber(page);
  await recordButton.click();
  await waitForPlayheadBar(page, startBarNumber + barCount);
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await expect(recordButton).toBeEnabled();
}
