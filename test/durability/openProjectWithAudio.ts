import { buildAudioFile, buildClip, buildDocument } from '../builders';
import { openTestSession } from '../engine/engineHarness';

/** Clips use `audio-1` and `audio-2`. No clip uses `audio-3` or `audio-4`. */
export const STORED_DOCUMENT = buildDocument({
  audioFiles: [1, 2, 3, 4].map((takeNumber) =>
    buildAudioFile({ id: `audio-${takeNumber}`, takeNumber, frames: 1000 * takeNumber }),
  ),
  clips: [buildClip(), buildClip({ id: 'clip-2', trackId: 'track-2', audioFileId: 'audio-2' })],
});

export function openProjectWithAudio() {
  return openTestSession(STORED_DOCUMENT);
}
