import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { getLoopRange } from '../../../domain/document';
import { deleteBars, duplicateBars, insertEmptyBars } from '../../../domain/edits/barEdits';
import type { BarRange, CreateId, ProjectDocument } from '../../../domain/types';
import { clearSelectedItem } from '../../../engine/editor/selectionCommands';
import { formatBarRange } from '../../format/formatBarRange';
import { formatCount } from '../../format/formatCount';
import { runAction } from '../../messages/runAction';
import { useEditorSession, useEditorState } from '../session/useEditorSession';
import { showEditToast } from '../toasts/showEditToast';
import { ActionBar } from './ActionBar';

type BarEdit = (draft: ProjectDocument, range: BarRange, createId: CreateId) => void;

/** Edits the bars of the loop range on every track. */
export function BarRangeActionBar() {
  const { editor } = useEditorSession();
  const range = getLoopRange(useEditorState((state) => state.document.project));
  const rangeLabel = formatBarRange(range);
  const emptyBarsLabel = formatCount(range.endBar - range.startBar, 'empty bar');

  function applyBarEdit(editBars: BarEdit, message: string) {
    runAction(() => {
      const { history } = editor.store.getState();
      editor.applyEdit((draft) => editBars(draft, range, editor.createId));
      // On empty bars at either limit of `barCount`, the edit changes nothing and adds no undo step.
      showEditToast(editor, { message, canUndo: editor.store.getState().history !== history });
    });
  }

  function deleteSelectedBars() {
    applyBarEdit(deleteBars, `Deleted ${rangeLabel.toLowerCase()}`);
    // The range now holds the following bars, which the user did not select.
    clearSelectedItem(editor);
  }

  const items = [
    {
      icon: ArrowRightToLine,
      label: 'Duplicate',
      onPress: () => applyBarEdit(duplicateBars, `Duplicated ${rangeLabel.toLowerCase()}`),
    },
    {
      icon: Plus,
      label: 'Insert empty',
      onPress: () => applyBarEdit(insertEmptyBars, `Inserted ${emptyBarsLabel}`),
    },
    {
      icon: Trash,
      label: 'Delete',
      isDestructive: true,
      onPress: deleteSelectedBars,
    },
  ];

  return <ActionBar label={rangeLabel} items={items} />;
}
