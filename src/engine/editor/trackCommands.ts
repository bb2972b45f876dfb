import { getClipRange } from '../../domain/clip';
import { getTrack, listOverlappingClips } from '../../domain/document';
import { addTrack } from '../../domain/edits/trackEdits';
import type { Cell, Clip } from '../../domain/types';
import type { Editor } from './editor';
import { armTrack, selectCell } from './selectionCommands';

/** Returns the new track's id. */
export function addArmedTrack(editor: Editor): string {
  const trackId = editor.applyEdit((draft) => addTrack(draft, editor.createId));
  armTrack(editor, trackId);
  return trackId;
}

/** Adds a track when the project has none. */
export function ensureSelectedCell(editor: Editor): Cell {
  const { armedTrackId, selectedBar } = editor.store.getState();
  return { trackId: armedTrackId ?? addArmedTrack(editor), barIndex: selectedBar };
}

/** Selects the first bar of `clip` on an unmuted track that is free at its bars, or on a new one. */
export function armNewLayer(editor: Editor, clip: Clip): void {
  const { document } = editor.store.getState();
  const freeTrack = document.tracks.find(
    ({ id, muted }) =>
      !muted && listOverlappingClips(document, id, getClipRange(clip)).length === 0,
  );
  selectCell(editor, { trackId: freeTrack?.id ?? addArmedTrack(editor), barIndex: clip.startBar });
}

export function toggleTrackFlag(editor: Editor, trackId: string, flag: 'muted' | 'solo'): void {
  editor.applyEdit((draft) => {
    const track = getTrack(draft, trackId);
    track[flag] = !track[flag];
  });
}
