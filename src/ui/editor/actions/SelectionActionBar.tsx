import { useEditorState } from '../session/useEditorSession';
import { BarRangeActionBar } from './BarRangeActionBar';
import { ClipActionBar } from './ClipActionBar';
import { PasteActionBar } from './PasteActionBar';

export function SelectionActionBar() {
  const selectedItem = useEditorState((state) => state.selectedItem);
  const copiedClip = useEditorState((state) => state.copiedClip);
  const isTakeActive = useEditorState((state) => state.isTakeActive);

  if (isTakeActive) return null;
  if (selectedItem?.kind === 'loopRange') return <BarRangeActionBar />;
  if (selectedItem?.kind === 'clip') {
    const { clipId, tapBarPosition } = selectedItem;
    return <ClipActionBar clipId={clipId} tapBarPosition={tapBarPosition} />;
  }
  return copiedClip && <PasteActionBar copiedClip={copiedClip} />;
}
