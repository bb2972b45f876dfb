import type { Page } from '@playwright/test';
import { buildBackup } from './buildBackup';
import type { Song } from './songs';

/** A tap, unlike a click, leaves no hover state. The last match is in the topmost overlay. */
export function tapButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

export function tapLabel(page: Page, label: string | RegExp): Promise<void> {
  return page.getByLabel(label, { exact: true }).tap();
}

export function tapText(page: Page, text: string): Promise<void> {
  return page.getByText(text, { exact: true }).last().tap();
}

export async function selectMenuItem(page: Page, name: string): Promise<void> {
  await tapButton(page, 'More');
  await page.getByRole('menuitem', { name }).tap();
  await page.getByRole('menu').waitFor({ state: 'hidden' });
}

export async function pickBackup(page: Page, bytes: Uint8Array): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await selectMenuItem(page, 'Restore from backup');
  const file = { name: 'Backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) };
  await (await fileChooser).setFiles(file);
}

/** Ends on the project list, with no toast. */
export async function launchWithSongs(page: Page, songs: Song[]): Promise<void> {
  await page.goto('/');
  await pickBackup(page, await buildBackup(songs));
  await page.getByText(/^Restored/).waitFor();
  await page.reload();
  await page.getByText(songs[0].name).waitFor();
}

export async function openSong(page: Page, song: Song): Promise<void> {
  await launchWithSongs(page, [song]);
  await tapText(page, song.name);
  await tapButton(page, 'Skip calibration');
}

export function waitForMiddleOfBar(page: Page, barNumber: number): Promise<void> {
  return page.getByLabel(new RegExp(`^Position: bar ${barNumber}, beat [23]`)).waitFor();
}
