import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Copy from 'lucide-react-native/icons/copy';
import Scissors from 'lucide-react-native/icons/scissors';
import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { deleteClip, splitClip } from '../../../domain/edits/clipEdits';
import { copyClip, duplicateClipRight } from '../../../engine/editor/clipCommands';
import { getClipName } from '../../messages/describeEdit';
import { runAction } from '../../messages/runAction';
import { useEditorSession } from '../session/useEditorSession';
import { showEditToast } from '../toasts/showEditToast';
import { TrimSheet } from '../trim/TrimSheet';
import { ActionBar } from './ActionBar';
import { GainActionBar } from './GainActionBar';

interface ClipActionBarProps {
  clipId: string;
  /** Fractional, and relative to the clip's start. */
  tapBarPosition: number;
}

export function ClipActionBar({ clipId, tapBarPosition }: ClipActionBarProps) {
  const { editor } = useEditorSession();
  const [activeTool, setActiveTool] = useState<'trim' | 'gain' | null>(null);
  const closeTool = () => setActiveTool(null);

  // Not a `key`: Duplicate selects its copy, and a remounted bar would block a quick second tap.
  const [previousClipId, setPreviousClipId] = useState(clipId);
  if (clipId !== previousClipId) {
    setPreviousClipId(clipId);
    closeTool();
  }

  function splitSelectedClip() {
    editor.applyEdit((draft) =>
      splitClip(draft, clipId, draft.clips[clipId].startBar + tapBarPosition, editor.createId),
    );
  }

  function deleteSelectedClip() {
    const { document } = editor.store.getState();
    editor.applyEdit((draft) => deleteClip(draft, clipId));
    showEditToast(editor, { message: `Deleted ${getClipName(document, document.clips[clipId])}` });
  }

  if (activeTool === 'gain') return <GainActionBar clipId={clipId} onClose={closeTool} />;

  const items = [
    { icon: Scissors, label: 'Trim', onPress: () => setActiveTool('trim') },
    { icon: SquareSplitHorizontal, label: 'Split', onPress: () => runAction(splitSelectedClip) },
    { icon: Copy, label: 'Copy', onPress: () => copyClip(editor, clipId) },
    {
      icon: ArrowRightToLine,
      label: 'Duplicate',
      onPress: () => runAction(() => duplicateClipRight(editor, clipId)),
    },
    { icon: Volume2, label: 'Gain', onPress: () => setActiveTool('gain') },
    {
      icon: Trash,
      label: 'Delete',
      isDestructive: true,
      onPress: () => runAction(deleteSelectedClip),
    },
  ];

  return (
    <>
      <ActionBar items={items} />
      {activeTool === 'trim' && <TrimSheet clipId={clipId} onClose={closeTool} />}
    </>
  );
}
