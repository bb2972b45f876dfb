import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState } from 'react';
import { Button } from '../../controls/Button';
import { Sheet } from '../../overlays/Sheet';
import { SheetMessage } from '../../overlays/SheetMessage';
import { useOverlay } from '../../overlays/useOverlay';
import { useEditorState } from '../session/useEditorSession';
import { ClipTrimSheet } from './ClipTrimSheet';

export function TrimSheet({ clipId, onClose }: { clipId: string; onClose: () => void }) {
  const overlay = useOverlay(onClose);
  const currentDocument = useEditorState((state) => state.document);
  const [document] = useState(currentDocument);
  const clip = document.clips[clipId];
  const isAudioMissing = useEditorState((state) => state.missingAudioFileIds.has(clip.audioFileId));

  // Undo in a toast above the sheet can still change the tempo or remove the clip.
  const isOutdated =
    currentDocument.clips !== document.clips ||
    currentDocument.project.bpm !== document.project.bpm;
  useEffect(() => {
    if (isOutdated) overlay.close();
  }, [isOutdated, overlay]);

  if (!isAudioMissing) return <ClipTrimSheet overlay={overlay} document={document} clip={clip} />;
  return (
    <Sheet
      overlay={overlay}
      title="Trim"
      footer={<Button label="Close" variant="secondary" onPress={overlay.close} />}
    >
      <SheetMessage
        icon={FileX}
        title="Missing audio"
        message="This recording is no longer on this phone."
      />
    </Sheet>
  );
}
