import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useMemo } from 'react';
import { hasAudioBeyondBars } from '../../../domain/clip';
import { listTakes } from '../../../domain/takeList';
import type { AudioFile } from '../../../domain/types';
import { placeAtSelectedCell } from '../../../engine/editor/clipCommands';
import type { EditorState } from '../../../engine/editor/editorState';
import { Sheet } from '../../components/Sheet';
import { useOverlay } from '../../components/useOverlay';
import { runAction } from '../../messages/runAction';
import { showBarLimitToast } from '../import/importToasts';
import { SheetMessage } from '../SheetMessage';
import { useEditorSession, useEditorState } from '../useEditorSession';
import { TakeList } from './TakeList';

function describeSelectedCell({ document, armedTrackId, selectedBar }: EditorState): string {
  const trackName = document.tracks.find(({ id }) => id === armedTrackId)?.name ?? 'a new track';
  return `on ${trackName} at bar\u00a0${selectedBar + 1}`;
}

export function TakesSheet({ onClose }: { onClose: () => void }) {
  const { editor } = useEditorSession();
  const overlay = useOverlay(onClose);
  const document = useEditorState((state) => state.document);
  const cellDescription = useEditorState(describeSelectedCell);
  const takes = useMemo(() => listTakes(document), [document]);

  function placeTake(audioFile: AudioFile) {
    const placement = placeAtSelectedCell(editor, audioFile);
    const isCutAtBarLimit = hasAudioBeyondBars(placement.clip, document.project);
    if (isCutAtBarLimit) showBarLimitToast(editor, { placement, isCutAtBarLimit });
    overlay.close();
  }

  if (takes.length === 0) {
    return (
      <Sheet overlay={overlay} title="Takes">
        <SheetMessage
          icon={AudioLines}
          title="No takes yet"
          message="Record or import something. It stays here even if you delete its clip."
        />
      </Sheet>
    );
  }

  // A virtualized list must not be inside the sheet's scroll view, so it is the footer.
  return (
    <Sheet
      overlay={overlay}
      title="Takes"
      subtitle={`Tap + to put one ${cellDescription}`}
      isContentPanningEnabled={false}
      footer={
        <TakeList
          overlay={overlay}
          takes={takes}
          onPlace={(audioFile) => runAction(() => placeTake(audioFile))}
        />
      }
    />
  );
}
