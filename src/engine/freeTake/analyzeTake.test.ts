import { buildAudioFile, buildDocument } from '../../../test/builders';
import { openTestSession } from '../../../test/engine/engineHarness';
import { synthesizeDrumPattern } from '../../../test/signals/drumPattern';
import { TaskCancelledError, type TaskControl } from '../longTask';
import { analyzeTake } from './analyzeTake';

async function analyzeSamples(samples: Float32Array, control?: TaskControl) {
  const audioFile = buildAudioFile({ frames: samples.length });
  const document = buildDocument({ audioFiles: [audioFile] });
  const { engine, editor } = await openTestSession(document, (frame) => samples[frame] * 0x7fff);
  return analyzeTake(engine, audioFile, editor.getPeaks(audioFile.id), control);
}

it('finds the tempo and the downbeat of a drum pattern that starts after 31 s', async () => {
  const samples = synthesizeDrumPattern({
    bpm: 96,
    sampleRate: 48_000,
    barCount: 3,
    leadInSeconds: 31,
  });

  const { bpm, downbeatFrame } = await analyzeSamples(samples);

  expect([bpm, downbeatFrame / 48_000]).toEqual([expect.closeTo(96, 0), expect.closeTo(31, 2)]);
});

it('puts the downbeat where the sound starts when there is no pulse', async () => {
  const samples = new Float32Array(72_000).fill(0.5, 24_000);

  expect(await analyzeSamples(samples)).toMatchObject({ bpm: null, downbeatFrame: 24_000 });
});

it('rejects when it is cancelled', async () => {
  const control = { signal: AbortSignal.abort(), onProgress: jest.fn() };

  await expect(analyzeSamples(new Float32Array(48_000), control)).rejects.toThrow(
    TaskCancelledError,
  );
});
