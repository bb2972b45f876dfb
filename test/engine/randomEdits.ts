import fc from 'fast-check';
import { getLoopRange, listClips } from '../../src/domain/document';
import { deleteBars, duplicateBars, insertEmptyBars } from '../../src/domain/edits/barEdits';
import * as clipEdits from '../../src/domain/edits/clipEdits';
import {
  createAudioFileClip,
  placeClip,
  restoreUncoveredBars,
} from '../../src/domain/edits/placement';
import * as projectEdits from '../../src/domain/edits/projectEdits';
import * as trackEdits from '../../src/domain/edits/trackEdits';
import { resizeClip, trimClip } from '../../src/domain/edits/trimEdits';
import { AppError } from '../../src/domain/errors';
import type { Cell, Clip, CreateId, ProjectDocument } from '../../src/domain/types';
import type { Editor } from '../../src/engine/editor/editor';
import { toggleTrackFlag } from '../../src/engine/editor/trackCommands';
import { FRAMES_PER_BAR } from '../builders';

/** An index is taken modulo the length of its list. */
interface RandomValues {
  clipIndex: number;
  trackIndex: number;
  barIndex: number;
  lengthBars: number;
  /** 0 to 1. */
  fraction: number;
  text: string;
}

type Recipe<Target = unknown> = (
  draft: ProjectDocument,
  input: RandomValues & Target & { createId: CreateId },
) => unknown;
type RunAction = (editor: Editor, values: RandomValues) => void;

export interface RandomAction extends RandomValues {
  name: string;
}

function placeFile(draft: ProjectDocument, { cell, createId }: { cell: Cell; createId: CreateId }) {
  return placeClip(draft, createAudioFileClip(draft, draft.audioFiles['audio-1'], cell, createId));
}

const PROJECT_RECIPES: Record<string, Recipe> = {
  renameProject: (draft, { text }) => projectEdits.renameProject(draft, text),
  setNotes: (draft, { text }) => (draft.project.notes = text),
  setBpm: (draft, { fraction }) => projectEdits.setBpm(draft, 20 + 300 * fraction),
  setBeatsPerBar: (draft, { lengthBars }) => projectEdits.setBeatsPerBar(draft, lengthBars + 1),
  setBarCount: (draft, { barIndex }) => projectEdits.setBarCount(draft, barIndex),
  setLoopRange: (draft, { barIndex, lengthBars }) =>
    projectEdits.setLoopRange(draft, { startBar: barIndex, endBar: barIndex + lengthBars }),
  toggleLoop: ({ project }) => (project.loopEnabled = !project.loopEnabled),
  duplicateBars: (draft, { createId }) =>
    duplicateBars(draft, getLoopRange(draft.project), createId),
  insertEmptyBars: (draft, { createId }) =>
    insertEmptyBars(draft, getLoopRange(draft.project), createId),
  deleteBars: (draft, { createId }) => deleteBars(draft, getLoopRange(draft.project), createId),
  addTrack: (draft, { createId }) => trackEdits.addTrack(draft, createId),
};

const CELL_RECIPES: Record<string, Recipe<{ cell: Cell }>> = {
  placeFile,
  renameTrack: (draft, { cell, text }) => trackEdits.renameTrack(draft, cell.trackId, text),
  setTrackVolume: (draft, { cell, fraction }) =>
    trackEdits.setTrackVolume(draft, cell.trackId, 1.5 * fraction),
  moveTrack: (draft, { cell, lengthBars }) =>
    trackEdits.moveTrack(draft, cell.trackId, lengthBars - 2),
  clearTrack: (draft, { cell }) => trackEdits.clearTrack(draft, cell.trackId),
  deleteTrack: (draft, { cell }) => trackEdits.deleteTrack(draft, cell.trackId),
};

const CLIP_RECIPES: Record<string, Recipe<{ cell: Cell; clip: Clip }>> = {
  moveClip: (draft, { clip, cell }) => clipEdits.moveClip(draft, clip.id, cell),
  pasteClip: (draft, { clip, cell, createId }) => clipEdits.pasteClip(draft, clip, cell, createId),
  duplicateClip: (draft, { clip, createId }) => clipEdits.duplicateClip(draft, clip.id, createId),
  splitClip: (draft, { clip, fraction, createId }) =>
    clipEdits.splitClip(draft, clip.id, clip.startBar + fraction * clip.lengthBars, createId),
  resizeClip(draft, { clip, barIndex, lengthBars }) {
    const startBar = clip.startBar + (barIndex % 7) - 3;
    resizeClip(draft, clip.id, { startBar, endBar: startBar + lengthBars });
  },
  trimClip: (draft, { clip, fraction, lengthBars }) =>
    trimClip(draft, clip.id, {
      offsetFrames: fraction * FRAMES_PER_BAR,
      endFrames: (1 + lengthBars / 2) * FRAMES_PER_BAR,
    }),
  setClipGain: (draft, { clip, fraction }) => clipEdits.setClipGain(draft, clip.id, 1.5 * fraction),
  deleteClip: (draft, { clip }) => clipEdits.deleteClip(draft, clip.id),
};

function findCell(editor: Editor, { trackIndex, barIndex }: RandomValues) {
  const { tracks } = editor.store.getState().document;
  if (tracks.length === 0) return null;
  return { cell: { trackId: tracks[trackIndex % tracks.length].id, barIndex } };
}

function findCellAndClip(editor: Editor, values: RandomValues) {
  const clips = listClips(editor.store.getState().document);
  const target = findCell(editor, values);
  if (!target || clips.length === 0) return null;
  return { ...target, clip: clips[values.clipIndex % clips.length] };
}

/** An action does nothing when the document has no target for it. */
function createActions<Target>(
  recipes: Record<string, Recipe<Target>>,
  findTarget: (editor: Editor, values: RandomValues) => Target | null,
): Record<string, RunAction> {
  const actions: Record<string, RunAction> = {};
  for (const [name, recipe] of Object.entries(recipes)) {
    actions[name] = (editor, values) => {
      const target = findTarget(editor, values);
      if (!target) return;
      editor.applyEdit((draft) =>
        recipe(draft, { ...values, ...target, createId: editor.createId }),
      );
    };
  }
  return actions;
}

const ACTIONS: Record<string, RunAction> = {
  ...createActions(PROJECT_RECIPES, () => ({})),
  ...createActions(CELL_RECIPES, findCell),
  ...createActions(CLIP_RECIPES, findCellAndClip),
  toggleTrackFlag(editor, values) {
    const target = findCell(editor, values);
    const flag = values.fraction < 0.5 ? 'muted' : 'solo';
    if (target) toggleTrackFlag(editor, target.cell.trackId, flag);
  },
  replaceAndKeepTheRest(editor, values) {
    const clip = findCellAndClip(editor, values)?.clip;
    if (!clip) return;
    const { createId } = editor;
    const cell = {
      trackId: clip.trackId,
      barIndex: clip.startBar + (values.barIndex % clip.lengthBars),
    };
    const placement = editor.applyEdit((draft) =>
      clipEdits.pasteClip(draft, { ...clip, lengthBars: 1 }, cell, createId),
    );
    editor.applyEdit((draft) => restoreUncoveredBars(draft, placement, createId));
  },
};

export const actionArbitrary: fc.Arbitrary<RandomAction> = fc.record({
  name: fc.oneof(
    { weight: 4, arbitrary: fc.noBias(fc.constantFrom(...Object.keys(ACTIONS))) },
    { weight: 1, arbitrary: fc.constantFrom('undo', 'redo') },
  ),
  clipIndex: fc.nat(99),
  trackIndex: fc.nat(99),
  barIndex: fc.oneof(
    { weight: 9, arbitrary: fc.nat(20) },
    { weight: 1, arbitrary: fc.integer({ min: 248, max: 255 }) },
  ),
  lengthBars: fc.integer({ min: 1, max: 6 }),
  fraction: fc.nat(9_973).map((value) => value / 9_973),
  text: fc.string({ unit: 'grapheme' }),
});

/** A refusal by an edit rule is a valid outcome. Any other failure is thrown. */
export function runRandomAction(editor: Editor, action: RandomAction): void {
  if (action.name === 'undo') return editor.undoEdit();
  if (action.name === 'redo') return editor.redoEdit();
  try {
    ACTIONS[action.name](editor, action);
  } catch (error) {
    const isRefusal = error instanceof AppError && error.failure.code !== 'databaseWriteFailed';
    if (!isRefusal) throw error;
  }
}
