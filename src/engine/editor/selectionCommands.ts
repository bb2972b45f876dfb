import type { Cell } from '../../domain/types';
import type { Editor } from './editor';

export function selectCell(editor: Editor, cell: Cell): void {
  editor.store.setState({
    armedTrackId: cell.trackId,
    selectedBar: cell.barIndex,
    selectedItem: null,
  });
}

export function selectBar(editor: Editor, barIndex: number): void {
  editor.store.setState({ selectedBar: barIndex, selectedItem: null });
}

export function armTrack(editor: Editor, trackId: string): void {
  editor.store.setState({ armedTrackId: trackId });
}

/** `tapBarPosition` is the fractional distance of the tap from the clip's start. */
export function selectClip(editor: Editor, clipId: string, tapBarPosition: number): void {
  editor.store.setState({ selectedItem: { kind: 'clip', clipId, tapBarPosition } });
}

export function selectLoopRange(editor: Editor): void {
  editor.store.setState({ selectedItem: { kind: 'loopRange' } });
}

export function clearSelectedItem(editor: Editor): void {
  editor.store.setState({ selectedItem: null });
}
