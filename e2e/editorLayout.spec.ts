import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { clickButton, openNewProject, openProjectWithClip } from './support/steps';

test('the calibration offer leaves + Track reachable', async ({ page }) => {
  await openProjectWithClip(page);

  for (let trackCount = 1; trackCount < 5; trackCount++) await clickButton(page, 'Add track');

  await expect(page.getByLabel('Skip calibration')).toBeVisible();
  await expect(page.getByLabel('Arm Track 5')).toBeChecked();
});

test("a click on a menu item's caption selects the item", async ({ page }) => {
  await openNewProject(page);
  await clickButton(page, 'More');

  await page.getByText('Export').click();

  await expect(page.getByText('Export and share')).toBeVisible();
});
