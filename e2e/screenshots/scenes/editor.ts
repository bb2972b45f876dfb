import type { Page } from '@playwright/test';
import { openNewProject } from '../../support/steps';
import { dragTouch, getCenterPoint, moveTouches } from '../../support/touch';
import { captureAtText, captureScene, test } from '../support/capture';
import { EDGE_CASE_SONG, KITCHEN_CHORUS, LARGE_SONG, LONG_NAME } from '../support/songs';
import {
  launchWithSongs,
  openSong,
  selectMenuItem,
  tapButton,
  tapLabel,
  tapText,
  waitForMiddleOfBar,
} from '../support/steps';

async function submitBpm(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'BPM' }).fill(text);
  await page.keyboard.press('Enter');
}

function pinchGrid(page: Page, startRadius: number, endRadius: number): Promise<void> {
  const getPoint = (offsetX: number) => ({ x: 260 + offsetX, y: 360 });
  return moveTouches(page, [
    [getPoint(-startRadius), getPoint(-endRadius)],
    [getPoint(startRadius), getPoint(endRadius)],
  ]);
}

test('new project', async ({ page }) => {
  await openNewProject(page);
  await captureAtText(page, 'editor-new', 'Tap Record');
  await submitBpm(page, '412');
  await captureAtText(page, 'editor-tempo-invalid', 'Pick a tempo');
  await selectMenuItem(page, 'Notes');
  await captureScene(page, 'notes-empty');
  await tapButton(page, 'Close notes');
  await tapButton(page, 'Idea 1');
  await captureScene(page, 'editor-rename');
  await tapButton(page, 'Cancel');
  await tapText(page, 'Track 1');
  await captureAtText(page, 'track-menu', 'Move up');
  await page.getByRole('menuitem', { name: 'Delete' }).tap();
  await captureAtText(page, 'editor-no-tracks', 'No tracks');
  await selectMenuItem(page, 'Takes');
  await captureScene(page, 'takes-empty');
});

test('action bars', async ({ page }) => {
  await openSong(page, KITCHEN_CHORUS);
  await tapButton(page, 'Vocal, bar 3');
  await selectMenuItem(page, 'Takes');
  await tapButton(page, 'Put Take 4 on the grid');
  await tapLabel(page, 'Loop');
  await tapLabel(page, /^Take 3, Guitar/);
  await tapButton(page, 'Play');
  await waitForMiddleOfBar(page, 4);
  await captureScene(page, 'editor-arranging');
  await tapButton(page, 'Stop');
  await tapButton(page, 'Gain');
  await captureScene(page, 'editor-gain');
  await tapButton(page, 'Done');
  await tapButton(page, 'Copy');
  await tapLabel(page, 'Arm Bass hum');
  await captureAtText(page, 'editor-paste', 'Paste');
  await tapButton(page, 'Paste');
  await captureAtText(page, 'editor-replaced', 'Keep the rest');
  await tapButton(page, 'More');
  await captureScene(page, 'editor-menu');
  await tapButton(page, 'Close menu');
  await tapButton(page, 'Keep the rest');
  await tapButton(page, 'Collapse track headers');
  await tapButton(page, 'Ruler, bar 3');
  await captureAtText(page, 'editor-bar-actions', 'Insert empty');
  await tapButton(page, 'Duplicate');
  await captureAtText(page, 'editor-bars-duplicated', 'Duplicated');
});

test('notes, takes and project settings', async ({ page }) => {
  await launchWithSongs(page, [KITCHEN_CHORUS]);
  await tapText(page, KITCHEN_CHORUS.name);
  await captureAtText(page, 'editor-calibration-offer', 'Calibrate');
  await selectMenuItem(page, 'Notes');
  await captureScene(page, 'notes');
  await tapLabel(page, /^Take 1, Beatbox, bars 1/);
  await captureScene(page, 'notes-clip-selected');
  await tapButton(page, 'Close notes');
  await submitBpm(page, '104');
  await captureAtText(page, 'editor-tempo-changed', 'stretch');
  await selectMenuItem(page, 'Project settings');
  await captureScene(page, 'project-settings');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByRole('textbox', { name: 'Bars' }).fill('2');
  await tapButton(page, 'Save');
  await captureAtText(page, 'project-settings-invalid', 'Enter a name');
  await tapButton(page, 'Cancel');
  await selectMenuItem(page, 'Takes');
  await captureScene(page, 'takes');
});

test('clip drag', async ({ page }) => {
  await openSong(page, KITCHEN_CHORUS);
  await tapButton(page, 'Collapse track headers');
  await tapButton(page, 'Ruler, bar 5');
  await tapLabel(page, 'Arm Guitar');
  await captureScene(page, 'editor-collapsed');
  await tapLabel(page, /^Take 3, Guitar/);
  const { x, y } = await getCenterPoint(page.getByLabel(/^Take 3, Guitar/));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 52, y + 82, { steps: 8 });
  await captureScene(page, 'editor-drag');
});

test('long names and missing audio', async ({ page }) => {
  await openSong(page, EDGE_CASE_SONG);
  await captureScene(page, 'editor-long-names');
  await tapLabel(page, /^Take 3, Vocal/);
  await tapButton(page, 'Trim');
  await captureScene(page, 'trim-missing-audio');
  await tapButton(page, 'Close');
  await tapLabel(page, `${LONG_NAME}.wav, ${LONG_NAME}, bars 1 to 4`);
  await tapButton(page, 'Trim');
  await captureScene(page, 'trim-long-names');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Copy');
  await tapButton(page, 'Ruler, bar 2');
  await captureScene(page, 'editor-paste-long-names');
  await tapButton(page, 'Paste');
  await captureAtText(page, 'editor-replaced-long-names', 'Keep the rest');
  await selectMenuItem(page, 'Takes');
  await captureScene(page, 'takes-long-names');
});

test('32 tracks and zoom limits', async ({ page }) => {
  await openSong(page, LARGE_SONG);
  await pinchGrid(page, 10, 110);
  await captureScene(page, 'editor-zoomed-in');
  await pinchGrid(page, 110, 10);
  await pinchGrid(page, 110, 10);
  await captureScene(page, 'editor-zoomed-out');
  await tapButton(page, 'Collapse track headers');
  for (let swipeCount = 0; swipeCount < 5; swipeCount++) {
    await dragTouch(page, { x: 24, y: 690 }, { x: 24, y: 210 });
  }
  await captureScene(page, 'editor-32-tracks');
});

test('trim', async ({ page }) => {
  await openSong(page, KITCHEN_CHORUS);
  await tapLabel(page, /^Take 3, Guitar/);
  await tapButton(page, 'Trim');
  const handle = page.getByRole('slider', { name: 'Trim start' });
  await handle.tap({ trial: true });
  const { x, y } = await getCenterPoint(handle);
  await dragTouch(page, { x, y }, { x: x + 50, y });
  await captureScene(page, 'trim');
  await tapText(page, 'Free');
  for (let tapCount = 0; tapCount < 4; tapCount++) await tapButton(page, 'Zoom in');
  await captureScene(page, 'trim-free-zoomed');
});
