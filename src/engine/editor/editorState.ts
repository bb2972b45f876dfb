import type { Clip, ProjectDocument, Track } from '../../domain/types';
import type { UndoHistory } from '../../domain/undoHistory';

/** What the action bar applies to. `tapBarPosition` is fractional and relative to the clip. */
type SelectedItem =
  { kind: 'clip'; clipId: string; tapBarPosition: number } | { kind: 'loopRange' };

interface Selection {
  /** With `selectedBar`, the selected cell. Null only when the project has no tracks. */
  armedTrackId: string | null;
  selectedBar: number;
  selectedItem: SelectedItem | null;
}

export interface EditorState extends Selection {
  document: ProjectDocument;
  /** The unsaved result of a slider drag. Playback uses it in place of `document`. */
  previewDocument: ProjectDocument | null;
  history: UndoHistory;
  copiedClip: Clip | null;
  missingAudioFileIds: ReadonlySet<string>;
  /** True from Record until the take is saved. Only the mix, metronome and notes are editable. */
  isTakeActive: boolean;
}

export function findArmedTrack({
  document,
  armedTrackId,
}: Pick<EditorState, 'document' | 'armedTrackId'>): Track | undefined {
  return document.tracks.find(({ id }) => id === armedTrackId);
}

/** Drops the parts of `selection` that `document` does not contain. */
export function constrainSelection(selection: Selection, document: ProjectDocument): Selection {
  const { armedTrackId, selectedBar, selectedItem } = selection;
  const armedTrack = findArmedTrack({ document, armedTrackId });
  const isClipRemoved = selectedItem?.kind === 'clip' && !(selectedItem.clipId in document.clips);
  const isLoopRemoved = selectedItem?.kind === 'loopRange' && !document.project.loopEnabled;
  return {
    armedTrackId: (armedTrack ?? document.tracks.at(-1))?.id ?? null,
    selectedBar: Math.min(selectedBar, document.project.barCount - 1),
    selectedItem: isClipRemoved || isLoopRemoved ? null : selectedItem,
  };
}
