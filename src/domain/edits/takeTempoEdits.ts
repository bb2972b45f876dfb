import { DEFAULT_BAR_COUNT } from '../defaults';
import { countUsedBars } from '../document';
import { MAX_BAR_COUNT } from '../limits';
import { convertBarToFrame, convertFrameToBar, convertMsToFrames } from '../timing';
import type { ProjectDocument, ProjectTiming } from '../types';
import { createAudioFileClip, placeClip, type Placement } from './placement';
import { setBarCount, setBpm } from './projectEdits';

/** Sound that starts this little before a bar line is that beat's attack, not a pickup. */
const ATTACK_TOLERANCE_MS = 50;

/** The tempo of a take that was recorded without one. Frames are those of its file. */
export interface TakeTempo {
  bpm: number;
  /** The first beat of a bar. */
  downbeatFrame: number;
  /** Earlier frames are room noise. */
  soundStartFrame: number;
}

/** The bars that the sound before the downbeat needs, which is also the downbeat's bar index. */
export function countPickupBars(tempo: TakeTempo, timing: Omit<ProjectTiming, 'bpm'>): number {
  const toleranceFrames = convertMsToFrames(ATTACK_TOLERANCE_MS, timing.sampleRate);
  const pickupFrameCount = tempo.downbeatFrame - tempo.soundStartFrame - toleranceFrames;
  return Math.max(0, Math.ceil(convertFrameToBar(pickupFrameCount, { ...timing, bpm: tempo.bpm })));
}

/** The frame of the file at the clip's first bar line. A negative value is leading silence. */
function getFirstBarFrame(tempo: TakeTempo, timing: Omit<ProjectTiming, 'bpm'>): number {
  const pickupBarCount = countPickupBars(tempo, timing);
  return tempo.downbeatFrame - convertBarToFrame(pickupBarCount, { ...timing, bpm: tempo.bpm });
}

/** The frames at the end of the take that `applyTakeTempo` would leave beyond the last bar. */
export function countFramesPastBarLimit(
  { project, clips, audioFiles }: ProjectDocument,
  clipId: string,
  tempo: TakeTempo,
): number {
  const { audioFileId, startBar } = clips[clipId];
  const frameCount = audioFiles[audioFileId].contentEndFrame - getFirstBarFrame(tempo, project);
  const maxFrameCount = convertBarToFrame(MAX_BAR_COUNT - startBar, { ...project, bpm: tempo.bpm });
  return Math.max(0, frameCount - maxFrameCount);
}

/** Sets the project's tempo and puts the whole take on its bar lines, without stretching it. */
export function applyTakeTempo(
  draft: ProjectDocument,
  clipId: string,
  tempo: TakeTempo,
): Placement {
  setBpm(draft, tempo.bpm);
  const { audioFileId, trackId, startBar } = draft.clips[clipId];
  const audioFile = draft.audioFiles[audioFileId];
  audioFile.recordedBpm = draft.project.bpm;
  audioFile.downbeatFrame = getFirstBarFrame(tempo, draft.project);

  const clip = createAudioFileClip(draft, audioFile, { trackId, barIndex: startBar }, () => clipId);
  const placement = placeClip(draft, clip);
  setBarCount(draft, Math.max(DEFAULT_BAR_COUNT, countUsedBars(draft)));
  return placement;
}
