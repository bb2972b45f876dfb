import type { Page } from '@playwright/test';
import { captureAtText, captureScene, test } from '../support/capture';
import {
  failFileAccess,
  failMicrophone,
  setFileStoreDelay,
  setLoopbackDelay,
  setMicrophoneSignal,
  interruptApp,
} from '../support/conditions';
import { KITCHEN_CHORUS } from '../support/songs';
import { launchWithSongs, tapButton, tapLabel } from '../support/steps';

async function openCalibration(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await tapLabel(page, 'Settings');
  await tapButton(page, 'Calibrate');
}

test('settings and About', async ({ page }) => {
  await launchWithSongs(page, [KITCHEN_CHORUS]);
  await setFileStoreDelay(page, 2000);
  await tapLabel(page, 'Settings');
  await captureAtText(page, 'settings-loading', 'Checking storage');
  await setFileStoreDelay(page, 0);
  await captureAtText(page, 'settings', 'Delete unused audio');
  await tapButton(page, 'Delete unused audio');
  await captureScene(page, 'settings-delete-unused');
  await tapButton(page, 'Delete');
  await captureAtText(page, 'settings-unused-deleted', 'Freed');
  await page.getByText('Freed').waitFor({ state: 'hidden' });
  await tapButton(page, 'About');
  await captureAtText(page, 'about', 'Privacy');
  await tapButton(page, 'GNU LGPL 2.1');
  await captureScene(page, 'about-license');
});

test('settings errors', async ({ page }) => {
  await page.goto('/');
  await page.getByText('No ideas yet').waitFor();
  await failFileAccess(page);
  await tapLabel(page, 'Settings');
  await page.getByRole('textbox', { name: 'Latency offset' }).fill('-999');
  await page.getByRole('textbox', { name: 'Default BPM' }).fill('412');
  await page.keyboard.press('Enter');
  await captureAtText(page, 'settings-errors', 'Pick a tempo');
});

test('calibration that receives the clicks', async ({ page }) => {
  await openCalibration(page, '/?microphone=loopback');
  await captureAtText(page, 'calibration', 'Keep layers in time');
  await tapButton(page, 'Start');
  await captureAtText(page, 'calibration-measured', 'clicks agreed');
  await tapButton(page, 'Measure again');
  await captureAtText(page, 'calibration-progress', /[2-6] of 8 clicks played/);
  await interruptApp(page);
  await captureAtText(page, 'calibration-interrupted', 'interrupted');
  await setLoopbackDelay(page, 400);
  await tapButton(page, 'Measure again');
  await captureAtText(page, 'calibration-out-of-range', 'too long');
});

test('calibration with a drifting delay', async ({ page }) => {
  await openCalibration(page, '/?microphone=loopback');
  await setLoopbackDelay(page, 20, 10);
  await tapButton(page, 'Start');
  await captureAtText(page, 'calibration-inconsistent', "didn't agree");
});

test('calibration that receives nothing', async ({ page }) => {
  await openCalibration(page, '/');
  await setMicrophoneSignal(page, new Float32Array(1024));
  await tapButton(page, 'Start');
  await captureAtText(page, 'calibration-no-signal', "Couldn't hear");
  await failMicrophone(page, 'NotReadableError');
  await tapButton(page, 'Measure again');
  await captureAtText(page, 'calibration-failed', "Couldn't measure");
});
