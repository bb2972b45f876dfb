import { applyPatches, createDraft, enablePatches, finishDraft, freeze, type Patch } from 'immer';
import mitt, { type Emitter } from 'mitt';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Placement } from '../../domain/edits/placement';
import { clampLoop } from '../../domain/edits/projectEdits';
import type { AudioFile, CreateId, Peaks, ProjectDocument } from '../../domain/types';
import {
  EMPTY_HISTORY,
  recordCorrection,
  recordEdit,
  recordRedo,
  recordUndo,
  type UndoHistory,
  type UndoStep,
} from '../../domain/undoHistory';
import { loadDocument, updateDocument } from '../../storage/documentRepository';
import { insertPeaks, loadPeaks } from '../../storage/peaksRepository';
import { deletePendingTake } from '../../storage/pendingTakeRepository';
import type { EngineContext } from '../context';
import { runProjectTransaction } from '../projects/projectTransaction';
import { constrainSelection, type EditorState } from './editorState';
import { assertEditableDuringTake } from './takeLock';

enablePatches();

/** Mutates an Immer draft. Its result must not contain a draft. */
type EditRecipe<Result> = (draft: ProjectDocument) => Result;

type UpdateHistory = (history: UndoHistory, inversePatches: Patch[]) => UndoHistory;

/** A file that is complete on disk and has no row yet. */
export interface NewAudio {
  audioFile: AudioFile;
  peaks: Peaks;
}

interface EditOptions {
  /** Consecutive edits with the same key are one undo step. */
  undoGroupKey?: string;
  /** False for a correction that Undo must not revert. Its recipe also runs on earlier documents. */
  isUndoable?: boolean;
  /** Added to the document before the recipe runs, and saved in the same transaction. */
  newAudio?: NewAudio;
}

export interface Editor {
  store: StoreApi<EditorState>;
  events: Emitter<{ clipsReplaced: Placement }>;
  createId: CreateId;
  /** The document's only writer. When the recipe or the save throws, nothing changes. */
  applyEdit<Result>(recipe: EditRecipe<Result>, options?: EditOptions): Result;
  /** Makes an edit audible without saving it, until the next `applyEdit`. */
  previewEdit(recipe: EditRecipe<void>): void;
  discardPreview(): void;
  undoEdit(): void;
  redoEdit(): void;
  getPeaks(audioFileId: string): Peaks;
}

function runRecipe<Result>(document: ProjectDocument, recipe: EditRecipe<Result>) {
  const draft = createDraft(document);
  const result = recipe(draft);
  let inversePatches: Patch[] = [];
  const editedDocument = finishDraft(draft, (_patches, patches) => {
    inversePatches = patches;
  });
  return { editedDocument, inversePatches, result };
}

function createInitialState(document: ProjectDocument): EditorState {
  return {
    document,
    previewDocument: null,
    history: EMPTY_HISTORY,
    armedTrackId: document.tracks.at(0)?.id ?? null,
    selectedBar: 0,
    selectedItem: null,
    copiedClip: null,
    missingAudioFileIds: new Set(),
    isTakeActive: false,
  };
}

export function openEditor(context: EngineContext, projectId: string): Editor {
  const { services, database } = context;
  // Immer skips frozen objects, so freezing now keeps the first edit as fast as the later ones.
  const initialDocument = freeze(loadDocument(database, projectId), true);
  const store = createStore(() => createInitialState(initialDocument));
  const peaksByAudioFileId: Record<string, Peaks> = {};

  function saveDocument(editedDocument: ProjectDocument, newAudio?: NewAudio): ProjectDocument {
    const updatedAt = services.clock.getCurrentDate().toISOString();
    const document = { ...editedDocument, project: { ...editedDocument.project, updatedAt } };
    runProjectTransaction(context, [projectId], (transaction) => {
      updateDocument(transaction, store.getState().document, document);
      if (!newAudio) return;
      insertPeaks(transaction, newAudio.audioFile.id, newAudio.peaks);
      deletePendingTake(transaction, newAudio.audioFile.id);
    });
    return document;
  }

  function saveAndPublishEdit<Result>(
    recipe: EditRecipe<Result>,
    updateHistory: UpdateHistory,
    newAudio?: NewAudio,
  ): Result {
    const state = store.getState();
    const { editedDocument, inversePatches, result } = runRecipe(state.document, (draft) => {
      if (newAudio) draft.audioFiles[newAudio.audioFile.id] = newAudio.audioFile;
      return recipe(draft);
    });
    if (state.isTakeActive && !newAudio) assertEditableDuringTake(inversePatches);

    const hasChanges = inversePatches.length > 0;
    const document = hasChanges ? saveDocument(editedDocument, newAudio) : state.document;
    const history = updateHistory(state.history, inversePatches);
    const selection = constrainSelection(state, document);
    // One update, or playback would return to the value from before the preview for a moment.
    store.setState({ document, previewDocument: null, history, ...selection });
    return result;
  }

  function discardPreview() {
    if (store.getState().previewDocument) store.setState({ previewDocument: null });
  }

  function commitEdit<Result>(
    recipe: EditRecipe<Result>,
    updateHistory: UpdateHistory,
    newAudio?: NewAudio,
  ): Result {
    try {
      return saveAndPublishEdit(recipe, updateHistory, newAudio);
    } catch (error) {
      discardPreview();
      throw error;
    }
  }

  function revertStep(step: UndoStep | undefined, updateHistory: UpdateHistory) {
    if (!step) return;
    commitEdit((draft) => {
      applyPatches(draft, step.patches);
      clampLoop(draft);
    }, updateHistory);
  }

  return {
    store,
    events: mitt(),
    createId: services.createId,
    applyEdit(recipe, { undoGroupKey, isUndoable = true, newAudio } = {}) {
      const { document } = store.getState();
      const updateHistory: UpdateHistory = (history, patches) =>
        isUndoable
          ? recordEdit(history, { patches, groupKey: undoGroupKey })
          : recordCorrection(history, document, (draft) => void recipe(draft));
      return commitEdit(recipe, updateHistory, newAudio);
    },
    previewEdit(recipe) {
      const { document, isTakeActive } = store.getState();
      const { editedDocument, inversePatches } = runRecipe(document, recipe);
      if (isTakeActive) assertEditableDuringTake(inversePatches);
      store.setState({ previewDocument: editedDocument });
    },
    discardPreview,
    undoEdit: () => revertStep(store.getState().history.undoSteps.at(-1), recordUndo),
    redoEdit: () => revertStep(store.getState().history.redoSteps.at(-1), recordRedo),
    getPeaks: (audioFileId) =>
      (peaksByAudioFileId[audioFileId] ??= loadPeaks(database, audioFileId)),
  };
}
