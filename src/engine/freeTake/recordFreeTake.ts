import { findFreeTakeClip } from '../../domain/freeTake';
import type { Clip } from '../../domain/types';
import { listPendingTakes } from '../../storage/pendingTakeRepository';
import type { EngineContext } from '../context';
import { createDeferred } from '../deferred';
import { openEditor, type Editor } from '../editor/editor';
import type { EditorSession } from '../editorSession';
import { deleteProject } from '../projects/deleteProject';
import type { StopEvent } from '../transport/transportState';

interface FreeTakeResult {
  /** Null when the take could not start or was discarded. */
  clip: Clip | null;
  isProjectDeleted: boolean;
}

function setMetronomeOn(editor: Editor, metronomeOn: boolean): void {
  editor.applyEdit((draft) => {
    draft.project.metronomeOn = metronomeOn;
  });
}

/** Resolves when the take has ended, to whether it left audio on disk. Reports a failed start. */
async function recordUntilStop(
  context: EngineContext,
  { editor, transport }: EditorSession,
): Promise<boolean> {
  const stop = createDeferred<StopEvent>();
  transport.events.on('stop', stop.resolve);
  try {
    setMetronomeOn(editor, false);
    await transport.startRecording({ isFreeTake: true });
    const { takeResult } = await stop.promise;
    return takeResult !== null && takeResult.status !== 'discarded';
  } catch (error) {
    context.reportError(error);
    return false;
  } finally {
    transport.events.off('stop', stop.resolve);
  }
}

/** After a failed save, the clip appears only when the user's retry succeeds. */
function waitForFreeTakeClip({ store }: Editor): Promise<Clip> {
  const { promise, resolve } = createDeferred<Clip>();
  function resolveIfSaved() {
    const clip = findFreeTakeClip(store.getState().document);
    if (clip) resolve(clip);
  }
  const unsubscribe = store.subscribe(resolveIfSaved);
  resolveIfSaved();
  return promise.finally(unsubscribe);
}

/**
 * Records the first take of a new project, with no count-in and no click, and resolves when it is
 * on the grid. Deletes the project when it is left with no take and no notes.
 */
export async function recordFreeTake(
  context: EngineContext,
  session: EditorSession,
): Promise<FreeTakeResult> {
  const { editor } = session;
  const hasAudio = await recordUntilStop(context, session);
  const { project } = editor.store.getState().document;
  if (!hasAudio && project.notes === '') {
    await deleteProject(context, project.id);
    return { clip: null, isProjectDeleted: true };
  }
  const clip = hasAudio ? await waitForFreeTakeClip(editor) : null;
  setMetronomeOn(editor, true);
  return { clip, isProjectDeleted: false };
}

/** Does what `recordFreeTake` left undone when the process ended. Call after the take's recovery. */
export async function cleanUpFreeTake(context: EngineContext, projectId: string): Promise<void> {
  const editor = openEditor(context, projectId);
  const { project, audioFiles } = editor.store.getState().document;
  const hasPendingTake = listPendingTakes(context.database).some(
    (take) => take.projectId === projectId,
  );
  const hasAudio = hasPendingTake || Object.keys(audioFiles).length > 0;
  if (hasAudio || project.notes !== '') setMetronomeOn(editor, true);
  else await deleteProject(context, projectId);
}
