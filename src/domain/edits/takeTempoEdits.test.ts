import { buildAudioFile, buildClip, buildDocument } from '../../../test/builders';
import { editDocument } from '../../../test/editDocument';
import { applyTakeTempo, countFramesPastBarLimit, type TakeTempo } from './takeTempoEdits';

const SAMPLE_RATE = 48_000;

/** A take without a tempo, as recording leaves it in a project at 120 BPM. */
function buildFreeTake(durationSeconds: number) {
  const frames = durationSeconds * SAMPLE_RATE;
  const lengthBars = Math.ceil(durationSeconds / 2);
  return buildDocument({
    barCount: Math.max(16, lengthBars),
    audioFiles: [buildAudioFile({ frames, recordedBpm: null })],
    clips: [buildClip({ lengthBars, endFrames: frames })],
  });
}

function buildTempo(bpm: number, downbeatSeconds = 0, soundStartSeconds = downbeatSeconds) {
  return {
    bpm,
    downbeatFrame: downbeatSeconds * SAMPLE_RATE,
    soundStartFrame: soundStartSeconds * SAMPLE_RATE,
  };
}

function applyTempo(durationSeconds: number, tempo: TakeTempo) {
  const { project, clips, audioFiles } = editDocument(buildFreeTake(durationSeconds), (draft) =>
    applyTakeTempo(draft, 'clip-1', tempo),
  );
  return { project, clip: clips['clip-1'], audioFile: audioFiles['audio-1'] };
}

describe('applyTakeTempo', () => {
  it('gives the project and the file the same tempo', () => {
    const { project, audioFile } = applyTempo(10, buildTempo(97.3));

    expect([project.bpm, audioFile.recordedBpm]).toEqual([97.3, 97.3]);
  });

  it('puts the downbeat at the first bar when only room noise precedes it', () => {
    const { clip } = applyTempo(12, buildTempo(96, 3));

    // 9 s are 3.6 bars of 2.5 s.
    expect(clip).toMatchObject({ startBar: 0, offsetFrames: 3 * SAMPLE_RATE, lengthBars: 4 });
  });

  it.each([
    [0.5, 1],
    [2.52, 1],
    [2.75, 2],
  ])('keeps %d s of sound before the downbeat in %i bars', (pickupSeconds, expectedBarCount) => {
    const { clip } = applyTempo(12, buildTempo(96, 3, 3 - pickupSeconds));

    expect(clip.offsetFrames).toBe((3 - expectedBarCount * 2.5) * SAMPLE_RATE);
  });

  it('adds no bar for an attack that starts 30 ms early', () => {
    expect(applyTempo(12, buildTempo(96, 3, 2.97)).clip.offsetFrames).toBe(3 * SAMPLE_RATE);
  });

  it('sets the downbeatFrame of the file to the bar line before a pickup', () => {
    const { audioFile } = applyTempo(12, buildTempo(96, 1, 0.5));

    expect(audioFile.downbeatFrame).toBe(-1.5 * SAMPLE_RATE);
  });

  it.each([
    [240, 100],
    [60, 25],
    [30, 16],
  ])('sets barCount for 100 s at %i BPM to %i', (bpm, expectedBarCount) => {
    expect(applyTempo(100, buildTempo(bpm)).project.barCount).toBe(expectedBarCount);
  });

  it('ends the clip at bar 256', () => {
    expect(applyTempo(300, buildTempo(240)).clip.lengthBars).toBe(256);
  });
});

describe('countFramesPastBarLimit', () => {
  it.each([
    [240, 42],
    [200, 0],
  ])('counts, for 298 s from the downbeat at %i BPM, %i s', (bpm, expectedSeconds) => {
    const frameCount = countFramesPastBarLimit(buildFreeTake(300), 'clip-1', buildTempo(bpm, 2));

    expect(frameCount).toBe(expectedSeconds * SAMPLE_RATE);
  });
});
