import { recordTake, waitForPlayheadBar } from '../../support/recording';
import { openNewProject } from '../../support/steps';
import { captureAtText, captureScene, test } from '../support/capture';
import {
  exhaustStorage,
  failMicrophone,
  failTakeSaves,
  setFileStoreDelay,
  setMicrophoneSignal,
  interruptApp,
} from '../support/conditions';
import { synthesizeBars } from '../support/instruments';
import { KITCHEN_CHORUS } from '../support/songs';
import {
  openSong,
  selectMenuItem,
  tapButton,
  tapLabel,
  waitForMiddleOfBar,
} from '../support/steps';

test('microphone permission', async ({ page, context }) => {
  await context.clearPermissions();
  await openNewProject(page);
  await failMicrophone(page, 'NotAllowedError');
  await tapButton(page, 'Record');
  await captureAtText(page, 'permission', 'Allow microphone');
  await tapButton(page, 'Allow microphone');
  await captureAtText(page, 'permission-denied', 'Open settings');
});

test('first take and refusals', async ({ page }) => {
  await openNewProject(page);
  await setMicrophoneSignal(page, synthesizeBars('guitar', 120, 1));
  await tapButton(page, 'Record');
  await page.getByLabel(/^Counting in, beat [2-4]/).waitFor();
  await captureScene(page, 'record-count-in');
  await waitForPlayheadBar(page, 2);
  await interruptApp(page);
  await captureAtText(page, 'record-interrupted', 'Stopped');
  await failMicrophone(page, 'NotReadableError');
  await tapButton(page, 'Record');
  await captureAtText(page, 'record-microphone-busy', "isn't available");
  await exhaustStorage(page);
  await tapButton(page, 'Record');
  await captureAtText(page, 'record-low-storage', 'free space');
});

test('recording a layer', async ({ page }) => {
  await openSong(page, KITCHEN_CHORUS);
  await setMicrophoneSignal(page, synthesizeBars('vocal', 96, 2));
  await tapButton(page, 'Vocal, bar 2');
  await tapButton(page, 'Record');
  await waitForMiddleOfBar(page, 4);
  await captureScene(page, 'record-layer');
  await setFileStoreDelay(page, 500);
  await tapButton(page, 'Stop recording');
  await captureAtText(page, 'record-saving', 'Saving');
  await setFileStoreDelay(page, 0);
  await captureAtText(page, 'record-saved', 'New layer');
  await tapLabel(page, 'Loop');
  await tapButton(page, 'Play');
  await tapButton(page, 'Record');
  await captureAtText(page, 'record-countdown', 'Recording in');
  await page.getByLabel(/^Counting in/).waitFor();
  await captureScene(page, 'record-count-in-over-tracks');
  await selectMenuItem(page, 'Notes');
  await page.getByLabel(/^Counting in/).waitFor({ state: 'hidden' });
  await captureScene(page, 'record-notes');
});

test('failed save and recovery', async ({ page }) => {
  const saveFailure = await failTakeSaves(page);
  await openNewProject(page);
  await recordTake(page, 1);
  await captureAtText(page, 'record-save-failed', "Couldn't save the take");
  await page.reload();
  await captureAtText(page, 'recovery-failed', 'Unfinished take');
  await saveFailure.dispose();
  await page.reload();
  await captureAtText(page, 'recovery', 'Take recovered');
});

test('tempo of a free take', async ({ page }) => {
  await page.goto('/');
  await setMicrophoneSignal(page, synthesizeBars('drums', 96, 1));
  await tapButton(page, 'Record now');
  await waitForPlayheadBar(page, 7);
  await captureScene(page, 'record-free-take');
  await setFileStoreDelay(page, 300);
  await tapButton(page, 'Stop recording');
  await captureAtText(page, 'tempo-progress', 'Finding the tempo');
  await setFileStoreDelay(page, 0);
  await captureAtText(page, 'tempo', 'Sounds like');
  await page.getByRole('textbox', { name: 'Tempo' }).fill('412.5');
  await captureAtText(page, 'tempo-invalid', 'Pick a tempo');
});

test('free take without a tempo', async ({ page }) => {
  await page.goto('/');
  await setMicrophoneSignal(page, synthesizeBars('vocal', 60, 1));
  await tapButton(page, 'Record now');
  await waitForPlayheadBar(page, 2);
  await tapButton(page, 'Stop recording');
  await captureAtText(page, 'tempo-not-found', 'No steady pulse');
});
