import { useState } from 'react';
import { getTrack } from '../../../domain/document';
import { trimClip } from '../../../domain/edits/trimEdits';
import { getAudioFileName } from '../../../domain/names';
import type { SnapMode } from '../../../domain/trim';
import type { Clip, ProjectDocument } from '../../../domain/types';
import { createAudioFileSound } from '../../../engine/playback/audition';
import { Text } from '../../components/Text';
import { Button } from '../../controls/Button';
import { ButtonRow } from '../../controls/ButtonRow';
import { useEngine } from '../../hooks/useEngine';
import { runAction } from '../../messages/runAction';
import { Sheet } from '../../overlays/Sheet';
import type { OverlayController } from '../../overlays/useOverlay';
import { usePanelPlayback } from '../audition/usePanelPlayback';
import { useEditorSession } from '../session/useEditorSession';
import { TrimControls } from './TrimControls';
import { TrimPanel } from './TrimPanel';
import { useTrimDraft } from './useTrimDraft';

interface ClipTrimSheetProps {
  overlay: OverlayController;
  document: ProjectDocument;
  clip: Clip;
}

export function ClipTrimSheet({ overlay, document, clip }: ClipTrimSheetProps) {
  const { fileStore } = useEngine().services;
  const { editor } = useEditorSession();
  const audioFile = document.audioFiles[clip.audioFileId];
  const [snapMode, setSnapMode] = useState<SnapMode>('beats');
  const trimDraft = useTrimDraft(document, clip);
  const { trim, range } = trimDraft;
  const frameCount = range.endFrame - range.startFrame;
  const playback = usePanelPlayback(overlay, () =>
    createAudioFileSound(fileStore, audioFile, range, clip.gain),
  );

  function saveTrim() {
    editor.applyEdit((draft) => trimClip(draft, clip.id, trim));
    overlay.close();
  }

  return (
    <Sheet
      overlay={overlay}
      title="Trim"
      isDismissible={!trimDraft.hasChanges}
      isContentPanningEnabled={false}
      trailing={
        <Text color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {`${getTrack(document, clip.trackId).name} · ${getAudioFileName(audioFile)}`}
        </Text>
      }
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={overlay.close} />
          <Button label="Save" isDisabled={frameCount === 0} onPress={() => runAction(saveTrim)} />
        </ButtonRow>
      }
    >
      <TrimPanel
        document={document}
        clip={clip}
        trimDraft={trimDraft}
        snapMode={snapMode}
        isPlaying={playback.isPlaying}
        onRelease={playback.restartIfPlaying}
      />
      <TrimControls
        frameCount={frameCount}
        timing={document.project}
        isPlaying={playback.isPlaying}
        onPlayPress={playback.togglePlayback}
        snapMode={snapMode}
        onSnapModeChange={setSnapMode}
      />
    </Sheet>
  );
}
