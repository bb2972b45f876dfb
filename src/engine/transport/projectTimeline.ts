import type { Timeline } from '../../audio/timeline';
import { getLoopRange, isBarInLoopRange } from '../../domain/document';
import type { Project } from '../../domain/types';

const TIMELINE_FIELDS = [
  'bpm',
  'beatsPerBar',
  'loopEnabled',
  'loopStartBar',
  'loopEndBar',
] as const;

/** From a fractional `barPosition` after the loop, playback enters it at the next bar line. */
export function createTimelineAtPosition(project: Project, barPosition: number): Timeline {
  const startBar = Math.floor(barPosition);
  const firstWrapBar = Math.max(project.loopEndBar, startBar + 1);
  const loop = project.loopEnabled ? { ...getLoopRange(project), firstWrapBar } : null;
  return { timing: project, startBar, loop };
}

/** With the loop on, playback from outside it starts at the loop start. */
export function createPlaybackTimeline(project: Project, barIndex: number): Timeline {
  const isOutsideLoop = !isBarInLoopRange(project, barIndex);
  const startBar = project.loopEnabled && isOutsideLoop ? project.loopStartBar : barIndex;
  return createTimelineAtPosition(project, startBar);
}

/** A take that starts after the loop ignores it. */
export function createRecordingTimeline(project: Project, barIndex: number): Timeline {
  const timeline = createTimelineAtPosition(project, barIndex);
  return barIndex >= project.loopEndBar ? { ...timeline, loop: null } : timeline;
}

export function hasTimelineChanged(before: Project, after: Project): boolean {
  return TIMELINE_FIELDS.some((field) => before[field] !== after[field]);
}
