import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { parseWav } from '../test/wav';
import { test } from './support/fixtures';
import { recordTake, waitForPlayheadBar } from './support/recording';
import { clickButton, clickMenuItem, openNewProject } from './support/steps';

/** A new project has 120 BPM in 4/4 at 48 kHz. */
const FRAMES_PER_MS = 48;
const FRAMES_PER_BEAT = 500 * FRAMES_PER_MS;
const FRAMES_PER_BAR = 4 * FRAMES_PER_BEAT;

function isAudible(sample: number): boolean {
  return Math.abs(sample) > 1000;
}

async function exportMix(page: Page) {
  await clickMenuItem(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Export and share'),
  ]);
  return parseWav(await readFile(await download.path()));
}

test('two recorded tracks play, survive a reload and export as one stereo WAV', async ({
  page,
}) => {
  await openNewProject(page);
  await recordTake(page, 1);
  await expect(page.getByLabel(/^Take 1, Track 1, bars 1 to [23]$/)).toBeVisible();
  await clickButton(page, 'Add track');
  await clickButton(page, 'Track 2, bar 4');
  await recordTake(page, 1);
  await clickButton(page, 'Return to start');
  await clickButton(page, 'Play');
  await waitForPlayheadBar(page, 2);
  await clickButton(page, 'Stop');
  await page.reload();
  await page.getByText('Idea 1').click();

  const { channels, durationSeconds } = await exportMix(page);

  const hasSoundInBar = (barNumber: number) =>
    channels[0]
      .subarray((barNumber - 1) * FRAMES_PER_BAR, barNumber * FRAMES_PER_BAR)
      .some(isAudible);
  expect(durationSeconds).toBe(32);
  expect(channels).toHaveLength(2);
  expect([1, 4, 16].map(hasSoundInBar)).toEqual([true, true, false]);
});

test('a first take through the loopback has its clicks within 3 ms of the beats', async ({
  page,
}) => {
  await openNewProject(page, '/?microphone=loopback');
  await recordTake(page, 1);

  const [samples] = (await exportMix(page)).channels;

  // The clip starts on beat 0, which would hide an early click there.
  const errorsMs = [1, 2, 3].map((beatIndex) => {
    const searchStartFrame = (beatIndex - 0.5) * FRAMES_PER_BEAT;
    const onsetFrame = searchStartFrame + samples.subarray(searchStartFrame).findIndex(isAudible);
    return Math.abs(onsetFrame - beatIndex * FRAMES_PER_BEAT) / FRAMES_PER_MS;
  });
  expect(Math.max(...errorsMs)).toBeLessThanOrEqual(3);
});
