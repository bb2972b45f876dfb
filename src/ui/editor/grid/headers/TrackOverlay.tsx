import { renameTrack } from '../../../../domain/edits/trackEdits';
import type { Track } from '../../../../domain/types';
import { ActionSheet } from '../../../overlays/ActionSheet';
import { RenameDialog } from '../../../overlays/RenameDialog';
import { useEditorSession } from '../../session/useEditorSession';
import { listTrackActions } from './listTrackActions';

export interface TrackOverlayRequest {
  kind: 'menu' | 'rename';
  track: Track;
}

interface TrackOverlayProps {
  request: TrackOverlayRequest;
  onChange: (request: TrackOverlayRequest | null) => void;
}

/** A track's menu, or the rename dialog that it leads to. */
export function TrackOverlay({ request: { kind, track }, onChange }: TrackOverlayProps) {
  const { editor } = useEditorSession();
  const closeOverlay = () => onChange(null);

  if (kind === 'menu') {
    const items = listTrackActions(editor, track, () => onChange({ kind: 'rename', track }));
    return <ActionSheet title={track.name} items={items} onClose={closeOverlay} />;
  }
  return (
    <RenameDialog
      title="Rename track"
      initialName={track.name}
      onSubmit={(name) => editor.applyEdit((draft) => renameTrack(draft, track.id, name))}
      onClose={closeOverlay}
    />
  );
}
