import { renameTrack } from '../../../../domain/edits/trackEdits';
import type { Track } from '../../../../domain/types';
import { ActionSheet } from '../../../components/ActionSheet';
import { TextInputDialog } from '../../../components/TextInputDialog';
import { useEditorSession } from '../../useEditorSession';
import { listTrackActions } from './listTrackActions';

export interface TrackOverlay {
  kind: 'menu' | 'rename';
  track: Track;
}

interface TrackOverlaysProps {
  overlay: TrackOverlay;
  onChange: (overlay: TrackOverlay | null) => void;
}

/** A track's menu, or the rename dialog that it leads to. */
export function TrackOverlays({ overlay: { kind, track }, onChange }: TrackOverlaysProps) {
  const { editor } = useEditorSession();
  const closeOverlay = () => onChange(null);

  if (kind === 'menu') {
    const items = listTrackActions(editor, track, () => onChange({ kind: 'rename', track }));
    return <ActionSheet title={track.name} items={items} onClose={closeOverlay} />;
  }
  return (
    <TextInputDialog
      title="Rename track"
      initialName={track.name}
      onSubmit={(name) => editor.applyEdit((draft) => renameTrack(draft, track.id, name))}
      onClose={closeOverlay}
    />
  );
}
