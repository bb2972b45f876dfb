import { expect } from '@playwright/test';
import { WaveFile } from 'wavefile';
import { test } from './support/fixtures';
import { importFile } from './support/importFile';
import { openNewProject } from './support/steps';

/** 2.6 seconds: 100 empty MPEG-1 Layer III packets at 128 kbit/s and 44.1 kHz. */
function encodeSilentMp3(): Uint8Array {
  const packet = new Uint8Array(417);
  packet.set([0xff, 0xfb, 0x90, 0x00]);
  return Buffer.concat(new Array<Uint8Array>(100).fill(packet));
}

/** 5 seconds of 64-bit float stereo at 8 kHz, which Chromium does not decode. */
function encodeFloat64Wav(): Uint8Array {
  const samples = new Float64Array(40_000).map((_, frame) => Math.sin(frame / 10) / 2);
  const waveFile = new WaveFile();
  waveFile.fromScratch(2, 8000, '64', [samples, samples]);
  return waveFile.toBuffer();
}

test("a file's content decides how it is decoded", async ({ page }) => {
  await openNewProject(page);

  await importFile(page, 'lyrics.mp3', Buffer.from('Verse 1: Am, F, C, G'));
  await expect(page.getByText("Couldn't read this file")).toBeVisible();

  await importFile(page, 'riff #2 100%.WAV', encodeSilentMp3());
  await expect(page.getByLabel('riff #2 100%.WAV, Track 1, bars 1 to 2')).toBeVisible();

  await importFile(page, 'pad', encodeFloat64Wav());
  await expect(page.getByLabel('pad, Track 1, bars 1 to 3')).toBeVisible();
});
