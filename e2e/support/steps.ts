import { expect, type Page } from '@playwright/test';
import { encodeWav } from '../../test/wav';
import { importFile } from './importFile';

export const CLIP_LABEL = 'riff.wav, Track 1, bars 1 to 2';

export function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Clicks an item of the More menu. */
export async function clickMenuItem(page: Page, name: string): Promise<void> {
  await clickButton(page, 'More');
  await page.getByRole('menuitem', { name }).click();
}

export async function openNewProject(page: Page, url = '/'): Promise<void> {
  await page.goto(url);
  await clickButton(page, 'New project');
}

/** The clip has `CLIP_LABEL` and 4 seconds of audio. */
export async function openProjectWithClip(page: Page): Promise<void> {
  await openNewProject(page);
  await importFile(page, 'riff.wav', encodeWav([new Int16Array(4 * 48_000).fill(8000)], 48_000));
  await expect(page.getByLabel(CLIP_LABEL)).toBeVisible();
}
