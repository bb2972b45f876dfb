import type { Page } from '@playwright/test';

/** Picks `bytes` as a file named `name` in the open editor. The caller waits for the result. */
export async function importFile(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('menuitem', { name: 'Import clip' }).click();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
  await (await fileChooser).setFiles(file);
}
