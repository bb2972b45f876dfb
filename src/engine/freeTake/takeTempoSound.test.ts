import { buildAudioFile, buildClip, buildDocument } from '../../../test/builders';
import { editDocument } from '../../../test/editDocument';
import { openPlaybackSession, playToSeconds } from '../../../test/engine/playbackHarness';
import { getRampSample } from '../../../test/engine/storeProject';
import { findPeak } from '../../../test/signals/signalMath';
import { applyTakeTempo } from '../../domain/edits/takeTempoEdits';
import { createTakeTempoSound } from './takeTempoSound';

const DOCUMENT = buildDocument({
  audioFiles: [buildAudioFile({ recordedBpm: null })],
  clips: [buildClip({ lengthBars: 4 })],
});

it.each([
  ['room noise', 30_011],
  ['a pickup', 0],
])(
  'plays the samples of the accepted project, with %s before the downbeat',
  async (_, soundStartFrame) => {
    const tempo = { bpm: 127, downbeatFrame: 30_011, soundStartFrame };
    const acceptedDocument = editDocument(DOCUMENT, (draft) =>
      applyTakeTempo(draft, 'clip-1', tempo),
    );
    const expectedSamples = (
      await playToSeconds(2.5, acceptedDocument, getRampSample)
    ).renderSeconds(0, 2.5);
    const { engine, advanceToSeconds, renderSeconds } = await openPlaybackSession(
      DOCUMENT,
      getRampSample,
    );

    await engine.audition.playSound(
      'tempo',
      createTakeTempoSound(engine, DOCUMENT, 'clip-1', tempo),
    );
    await advanceToSeconds(2.5);

    const differences = renderSeconds(0, 2.5).map(
      (sample, index) => sample - expectedSamples[index],
    );
    expect(findPeak(differences)).toBe(0);
  },
);

it('starts one bar before a downbeat that comes late in the take', async () => {
  const { engine } = await openPlaybackSession(DOCUMENT);
  const tempo = { bpm: 120, downbeatFrame: 7 * 48_000, soundStartFrame: 0 };

  const { range } = createTakeTempoSound(engine, DOCUMENT, 'clip-1', tempo);

  expect(range).toEqual({ startFrame: 5 * 48_000, endFrame: 8 * 48_000 });
});
