import { buildAudioFile, buildClip, buildDocument } from '../../test/builders';
import { findClipAtCell, getNextTakeNumber, listOtherRecordedBpms } from './document';

it('finds a clip in the cells from its start bar up to its exclusive end', () => {
  const document = buildDocument({ clips: [buildClip({ startBar: 1, lengthBars: 2 })] });

  const clipIds = [0, 1, 2, 3].map(
    (barIndex) => findClipAtCell(document, { trackId: 'track-1', barIndex })?.id,
  );

  expect(clipIds).toEqual([undefined, 'clip-1', 'clip-1', undefined]);
});

it("lists each tempo of the recorded clips that differs from the project's", () => {
  const audioFiles = [90, 90, 120, null].map((recordedBpm, index) =>
    buildAudioFile({ id: `audio-${index}`, recordedBpm }),
  );
  const clips = audioFiles.map(({ id }, index) =>
    buildClip({ id: `clip-${index}`, audioFileId: id, startBar: 2 * index }),
  );

  expect(listOtherRecordedBpms(buildDocument({ bpm: 120, audioFiles, clips }))).toEqual([90]);
});

it('ignores the tempo of a take that is not on the grid', () => {
  const document = buildDocument({ audioFiles: [buildAudioFile({ recordedBpm: 90 })] });

  expect(listOtherRecordedBpms(document)).toEqual([]);
});

it('numbers the next take after the highest existing one', () => {
  const audioFiles = [
    buildAudioFile({ id: 'take', takeNumber: 4 }),
    buildAudioFile({ id: 'import', takeNumber: null }),
  ];

  expect(getNextTakeNumber(buildDocument({ audioFiles }))).toBe(5);
});
