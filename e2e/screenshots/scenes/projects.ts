import type { Page } from '@playwright/test';
import { dragTouch, getCenterPoint } from '../../support/touch';
import { buildBackup } from '../support/buildBackup';
import { captureAtText, captureScene, test } from '../support/capture';
import { exhaustStorage, setFileStoreDelay } from '../support/conditions';
import { EDGE_CASE_SONG, KITCHEN_CHORUS, LONG_NAME, SKETCHES } from '../support/songs';
import { launchWithSongs, pickBackup, selectMenuItem, tapButton } from '../support/steps';

const LONG_PRESS_MS = 800;
const PARTIAL_PROGRESS = /^[1-9]\d%$/;

async function showProjectActions(page: Page): Promise<void> {
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  const point = await getCenterPoint(page.getByRole('button', { name: 'BPM' }).first());
  await dragTouch(page, point, point, LONG_PRESS_MS);
}

async function selectProjectAction(page: Page, name: string): Promise<void> {
  await showProjectActions(page);
  await page.getByRole('menuitem', { name }).tap();
}

test('project list', async ({ page }) => {
  await launchWithSongs(page, [KITCHEN_CHORUS, ...SKETCHES]);
  await captureScene(page, 'projects');
  await tapButton(page, 'Play Kitchen chorus');
  await page.getByRole('searchbox').fill('window');
  await captureAtText(page, 'projects-search-playing', 'window');
  await page.getByRole('searchbox').fill('polka');
  await captureAtText(page, 'projects-no-results', 'No results');
  await tapButton(page, 'Clear search');
  await selectProjectAction(page, 'Delete');
  await captureAtText(page, 'projects-delete', 'will be removed');
});

test('project list with a long name', async ({ page }) => {
  await launchWithSongs(page, [EDGE_CASE_SONG]);
  await showProjectActions(page);
  await captureAtText(page, 'projects-actions', 'Back up');
  await page.getByRole('menuitem', { name: 'Rename' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(`${LONG_NAME} 2`);
  await tapButton(page, 'Save');
  await captureAtText(page, 'projects-rename-invalid', 'Keep the name');
  await tapButton(page, 'Cancel');
  await selectProjectAction(page, 'Delete');
  await captureAtText(page, 'projects-delete-long-name', 'will be removed');
  await tapButton(page, 'Cancel');
  await selectProjectAction(page, 'Duplicate');
  await captureAtText(page, 'duplicate-done', 'Created');
});

test('duplicate and backup', async ({ page }) => {
  await launchWithSongs(page, [KITCHEN_CHORUS]);
  await setFileStoreDelay(page, 100);
  await selectProjectAction(page, 'Duplicate');
  await captureAtText(page, 'duplicate-progress', PARTIAL_PROGRESS);
  await selectProjectAction(page, 'Back up');
  await captureAtText(page, 'backup-progress', PARTIAL_PROGRESS);
  await setFileStoreDelay(page, 0);
  await captureAtText(page, 'backup-done', 'Backed up');
  await exhaustStorage(page);
  await selectMenuItem(page, 'Back up all');
  await captureAtText(page, 'backup-failed', "Couldn't back up");
  await tapButton(page, 'Close');
  await selectProjectAction(page, 'Duplicate');
  await captureAtText(page, 'duplicate-failed', "Couldn't duplicate");
});

test('empty list and restore', async ({ page }) => {
  await page.goto('/');
  await captureAtText(page, 'projects-empty', 'No ideas yet');
  await tapButton(page, 'More');
  await captureScene(page, 'projects-menu');
  await tapButton(page, 'Close menu');
  await pickBackup(page, Buffer.from('not a ZIP archive'));
  await captureAtText(page, 'restore-failed', "Couldn't restore");
  await tapButton(page, 'Close');
  await setFileStoreDelay(page, 100);
  await pickBackup(page, await buildBackup([KITCHEN_CHORUS]));
  await captureAtText(page, 'restore-progress', PARTIAL_PROGRESS);
  await setFileStoreDelay(page, 1000);
  await tapButton(page, 'Cancel');
  await captureScene(page, 'restore-cancelling');
});
