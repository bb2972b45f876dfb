import { findClipAtCell, getLoopRange, listOverlappingClips } from '../../domain/document';
import type { Clip } from '../../domain/types';
import type { EditorState } from './editorState';

/**
 * The clip that a take would record over. During playback, a take covers the loop or else starts
 * at `nextBar`, the bar after the playhead. `nextBar` is null while stopped.
 */
export function findClipToReplace(state: EditorState, nextBar: number | null): Clip | undefined {
  const { document, armedTrackId, selectedBar } = state;
  if (armedTrackId === null) return undefined;
  if (nextBar !== null && document.project.loopEnabled) {
    return listOverlappingClips(document, armedTrackId, getLoopRange(document.project)).at(0);
  }
  return findClipAtCell(document, { trackId: armedTrackId, barIndex: nextBar ?? selectedBar });
}
