import { getAudioFileName } from '../../../domain/names';
import { Sheet } from '../../components/Sheet';
import { useOverlay } from '../../components/useOverlay';
import { useEditorState } from '../useEditorSession';

export function TrimSheet({ clipId, onClose }: { clipId: string; onClose: () => void }) {
  const overlay = useOverlay(onClose);
  const { audioFiles, clips } = useEditorState((state) => state.document);
  const subtitle = getAudioFileName(audioFiles[clips[clipId].audioFileId]);
  return <Sheet overlay={overlay} title="Trim" subtitle={subtitle} />;
}
