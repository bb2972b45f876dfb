import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { parseZip } from '../test/zip';
import { test } from './support/fixtures';
import { clickMenuItem } from './support/steps';

const BACKUP_PATH = 'test/fixtures/backup-v1.zip';

test('a restored project backs up to the same files after a reload', async ({ page }) => {
  await page.goto('/');
  const fileChooser = page.waitForEvent('filechooser');
  await clickMenuItem(page, 'Restore from backup');
  await (await fileChooser).setFiles(BACKUP_PATH);
  await expect(page.getByText('Restored “Kitchen chorus”')).toBeVisible();
  await page.reload();

  const download = page.waitForEvent('download');
  await clickMenuItem(page, 'Back up all');

  const savedFiles = await parseZip(await readFile(await (await download).path()));
  expect(savedFiles).toEqual(await parseZip(await readFile(BACKUP_PATH)));
});
