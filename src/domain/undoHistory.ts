import { applyPatches, produce, type Patch } from 'immer';
import { indexRowsById } from './indexRowsById';
import { MAX_UNDO_STEPS } from './limits';
import type { Project, ProjectDocument } from './types';

export interface UndoStep {
  /** Applying these reverts the step. */
  patches: Patch[];
  /** Consecutive steps with the same key merge into one. */
  groupKey?: string;
}

export interface UndoHistory {
  undoSteps: UndoStep[];
  redoSteps: UndoStep[];
}

export const EMPTY_HISTORY: UndoHistory = { undoSteps: [], redoSteps: [] };

const EXCLUDED_PROJECT_FIELDS: ReadonlySet<unknown> = new Set<keyof Project>([
  'loopStartBar',
  'loopEndBar',
  'loopEnabled',
  'metronomeOn',
  'countInOn',
  'notes',
]);

/** Adding an audio file is not undoable, so that an undone take stays in the Takes list. */
function isPatchUndoable({ path }: Patch): boolean {
  if (path[0] === 'project') return !EXCLUDED_PROJECT_FIELDS.has(path[1]);
  const isWholeAudioFile = path[0] === 'audioFiles' && path.length === 2;
  return !isWholeAudioFile;
}

/** An edit with nothing to undo leaves the history, including its redo steps, unchanged. */
export function recordEdit(history: UndoHistory, { patches, groupKey }: UndoStep): UndoHistory {
  const undoablePatches = patches.filter(isPatchUndoable);
  if (undoablePatches.length === 0) return history;

  const lastStep = history.undoSteps.at(-1);
  if (groupKey !== undefined && lastStep?.groupKey === groupKey) {
    const mergedStep = { patches: [...undoablePatches, ...lastStep.patches], groupKey };
    return { undoSteps: [...history.undoSteps.slice(0, -1), mergedStep], redoSteps: [] };
  }
  const undoSteps = [...history.undoSteps, { patches: undoablePatches, groupKey }];
  return { undoSteps: undoSteps.slice(-MAX_UNDO_STEPS), redoSteps: [] };
}

/** `redoPatches` revert the undo of the last step. */
export function recordUndo(history: UndoHistory, redoPatches: Patch[]): UndoHistory {
  return {
    undoSteps: history.undoSteps.slice(0, -1),
    redoSteps: [...history.redoSteps, { patches: redoPatches.filter(isPatchUndoable) }],
  };
}

/** `undoPatches` revert the redo of the last undone step. */
export function recordRedo(history: UndoHistory, undoPatches: Patch[]): UndoHistory {
  return {
    undoSteps: [...history.undoSteps, { patches: undoPatches.filter(isPatchUndoable) }],
    redoSteps: history.redoSteps.slice(0, -1),
  };
}

/** Extends each step by the corrected value of every clip that it restores. */
function correctSteps(
  steps: UndoStep[],
  document: ProjectDocument,
  correctDraft: (draft: ProjectDocument) => void,
): UndoStep[] {
  const correctedSteps: UndoStep[] = [];
  let restoredDocument = document;
  for (const step of [...steps].reverse()) {
    restoredDocument = applyPatches(restoredDocument, step.patches);
    // Correcting every clip for every step would block input in a large project.
    const clipIds = step.patches.flatMap(({ path }) => (path[0] === 'clips' ? [path[1]] : []));
    const restoredClips = [...new Set(clipIds)].flatMap((id) => restoredDocument.clips[id] ?? []);
    const clips = indexRowsById(restoredClips);
    const clipPatches = Object.values(produce({ ...restoredDocument, clips }, correctDraft).clips)
      .filter((clip) => clip !== clips[clip.id])
      .map((clip): Patch => ({ op: 'replace', path: ['clips', clip.id], value: clip }));
    correctedSteps.unshift({ ...step, patches: [...step.patches, ...clipPatches] });
  }
  return correctedSteps;
}

/**
 * Adds no step for a correction, and applies it to the clips that the existing steps hold, or Undo
 * and Redo would restore them uncorrected. `document` is the state before the correction.
 */
export function recordCorrection(
  history: UndoHistory,
  document: ProjectDocument,
  correctDraft: (draft: ProjectDocument) => void,
): UndoHistory {
  return {
    undoSteps: correctSteps(history.undoSteps, document, correctDraft),
    redoSteps: correctSteps(history.redoSteps, document, correctDraft),
  };
}
