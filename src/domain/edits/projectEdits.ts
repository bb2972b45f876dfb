import { clampNumber } from '../clamp';
import { countUsedBars } from '../document';
import { AppError } from '../errors';
import { MAX_BAR_COUNT, MAX_BEATS_PER_BAR, MIN_BEATS_PER_BAR } from '../limits';
import { parseName } from '../names';
import { validateBpm } from '../tempo';
import type { BarRange, ProjectDocument } from '../types';

export function renameProject(draft: ProjectDocument, name: string): void {
  draft.project.name = parseName(name);
}

export function setBpm(draft: ProjectDocument, bpm: number): void {
  draft.project.bpm = validateBpm(bpm);
}

export function setBeatsPerBar(draft: ProjectDocument, beatsPerBar: number): void {
  const isInRange = beatsPerBar >= MIN_BEATS_PER_BAR && beatsPerBar <= MAX_BEATS_PER_BAR;
  if (!Number.isInteger(beatsPerBar) || !isInRange) {
    throw new RangeError(
      `beatsPerBar must be an integer between ${MIN_BEATS_PER_BAR} and ${MAX_BEATS_PER_BAR}, received ${beatsPerBar}`,
    );
  }
  draft.project.beatsPerBar = beatsPerBar;
}

export function setBarCount(draft: ProjectDocument, barCount: number): void {
  if (!Number.isInteger(barCount) || barCount < 1 || barCount > MAX_BAR_COUNT) {
    throw new AppError(
      { code: 'barCountOutOfRange' },
      `barCount must be an integer between 1 and ${MAX_BAR_COUNT}, received ${barCount}`,
    );
  }
  const usedBarCount = countUsedBars(draft);
  if (barCount < usedBarCount) {
    throw new AppError(
      { code: 'barCountBelowLastClip', usedBarCount },
      `barCount must be at least usedBarCount ${usedBarCount}, received ${barCount}`,
    );
  }
  draft.project.barCount = barCount;
  clampLoop(draft);
}

/** Grows `barCount` to at least `endBar`. */
export function growBarCount(draft: ProjectDocument, endBar: number): void {
  if (endBar > MAX_BAR_COUNT) {
    throw new AppError(
      { code: 'barLimitExceeded' },
      `endBar must be at most ${MAX_BAR_COUNT}, received ${endBar}`,
    );
  }
  draft.project.barCount = Math.max(draft.project.barCount, endBar);
}

/** Turns the loop on. */
export function setLoopRange(draft: ProjectDocument, range: BarRange): void {
  draft.project.loopStartBar = range.startBar;
  draft.project.loopEndBar = range.endBar;
  draft.project.loopEnabled = true;
  clampLoop(draft);
}

/** Keeps the loop within `barCount` and at least one bar long. */
export function clampLoop({ project }: ProjectDocument): void {
  project.loopStartBar = clampNumber(project.loopStartBar, 0, project.barCount - 1);
  project.loopEndBar = clampNumber(project.loopEndBar, project.loopStartBar + 1, project.barCount);
}
