import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { listTrackClips } from '../../../../domain/document';
import { clearTrack, deleteTrack, moveTrack } from '../../../../domain/edits/trackEdits';
import type { Track } from '../../../../domain/types';
import type { Editor } from '../../../../engine/editor/editor';
import type { ActionItem } from '../../../components/types';
import { runAction } from '../../../messages/runAction';
import { showEditToast } from '../../toasts/showEditToast';

export function listTrackActions(editor: Editor, track: Track, onRename: () => void): ActionItem[] {
  const { document } = editor.store.getState();

  function moveTrackBy(indexDelta: number) {
    runAction(() =>
      editor.applyEdit((draft) => moveTrack(draft, track.id, track.order + indexDelta)),
    );
  }

  function applyRemoval(editTrack: typeof clearTrack, message: string) {
    runAction(() => {
      editor.applyEdit((draft) => editTrack(draft, track.id));
      showEditToast(editor, { message });
    });
  }

  return [
    { icon: Pencil, label: 'Rename', onPress: onRename },
    {
      icon: ArrowUp,
      label: 'Move up',
      isDisabled: track.order === 0,
      onPress: () => moveTrackBy(-1),
    },
    {
      icon: ArrowDown,
      label: 'Move down',
      isDisabled: track.order === document.tracks.length - 1,
      onPress: () => moveTrackBy(1),
    },
    {
      icon: Eraser,
      label: 'Clear',
      isDisabled: listTrackClips(document, track.id).length === 0,
      onPress: () => applyRemoval(clearTrack, `Cleared ${track.name}`),
    },
    {
      icon: Trash,
      label: 'Delete',
      isDestructive: true,
      onPress: () => applyRemoval(deleteTrack, `Deleted ${track.name}`),
    },
  ];
}
