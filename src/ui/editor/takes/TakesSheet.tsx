import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useMemo } from 'react';
import { hasAudioBeyondBars } from '../../../domain/clip';
import { listTakes } from '../../../domain/takeList';
import type { AudioFile } from '../../../domain/types';
import { placeAtSelectedCell } from '../../../engine/editor/clipCommands';
import { describeArmedTrack } from '../../messages/describeEdit';
import { runAction } from '../../messages/runAction';
import { Sheet } from '../../overlays/Sheet';
import { SheetMessage } from '../../overlays/SheetMessage';
import { useOverlay } from '../../overlays/useOverlay';
import { useEditorSession, useEditorState } from '../session/useEditorSession';
import { showBarLimitToast } from '../toasts/showBarLimitToast';
import { TakeList } from './TakeList';

export function TakesSheet({ onClose }: { onClose: () => void }) {
  const { editor } = useEditorSession();
  const overlay = useOverlay(onClose);
  const document = useEditorState((state) => state.document);
  const trackName = useEditorState(describeArmedTrack);
  const selectedBar = useEditorState((state) => state.selectedBar);
  const takes = useMemo(() => listTakes(document), [document]);

  function placeTake(audioFile: AudioFile) {
    const placement = placeAtSelectedCell(editor, audioFile);
    if (hasAudioBeyondBars(placement.clip, document.project)) showBarLimitToast(editor, placement);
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
      subtitle={`Tap + to put one on ${trackName} at bar\u00a0${selectedBar + 1}`}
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
