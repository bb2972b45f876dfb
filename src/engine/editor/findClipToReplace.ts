import { findClipAtCell, getLoopRange, listOverlappingClips } from '../../domain/document';
import type { Clip } from '../../domain/types';
import type { EditorState } from './editorState';

/** The clip that a take would record over. During looped playback, a take covers the loop. */
export function findClipToReplace(state: EditorState, isPlaying: boolean): Clip | undefined {
  const { document, armedTrackId, selectedBar } = state;
  if (armedTrackId === null) return undefined;
  if (isPlaying && document.project.loopEnabled) {
    return listOverlappingClips(document, armedTrackId, getLoopRange(document.project)).at(0);
  }
  return findClipAtCell(document, { trackId: armedTrackId, barIndex: selectedBar });
}
