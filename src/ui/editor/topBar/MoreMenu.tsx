import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileMusic from 'lucide-react-native/icons/file-music';
import Gauge from 'lucide-react-native/icons/gauge';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { findSoleFreeTakeClip } from '../../../domain/freeTake';
import type { Clip } from '../../../domain/types';
import { runAction } from '../../messages/runAction';
import { Menu } from '../../overlays/Menu';
import { ExportSheet } from '../export/ExportSheet';
import { ImportFlow } from '../import/ImportFlow';
import { ProjectSettingsSheet } from '../projectSettings/ProjectSettingsSheet';
import { useEditorSession, useEditorState } from '../session/useEditorSession';
import { TakesSheet } from '../takes/TakesSheet';
import { TempoSheet } from '../tempo/TempoSheet';

type OverlayName = 'export' | 'import' | 'takes' | 'settings';

export function MoreMenu({ onOpenNotes }: { onOpenNotes: () => void }) {
  const { transport } = useEditorSession();
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const freeTakeClip = useEditorState((state) => findSoleFreeTakeClip(state.document));
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);
  // Not `freeTakeClip`, which is gone as soon as the sheet has set a tempo.
  const [tempoSheetClip, setTempoSheetClip] = useState<Clip>();
  const closeOverlay = () => setOverlayName(null);

  function openOverlay(name: OverlayName) {
    // These two lead to a system screen, which has no Stop. The other overlays' edits are heard.
    if (name === 'export' || name === 'import') runAction(transport.stopTransport);
    setOverlayName(name);
  }

  function getOverlayItemProps(name: OverlayName) {
    return { onPress: () => openOverlay(name), isDisabled: isTakeActive };
  }

  const tempoItem = {
    icon: Gauge,
    label: 'Find tempo',
    onPress: () => setTempoSheetClip(freeTakeClip),
    isDisabled: isTakeActive,
  };

  return (
    <>
      <Menu
        label="More"
        items={[
          { icon: Share, label: 'Export', ...getOverlayItemProps('export') },
          { icon: FileMusic, label: 'Import clip', ...getOverlayItemProps('import') },
          { icon: AudioLines, label: 'Takes', ...getOverlayItemProps('takes') },
          { icon: NotebookPen, label: 'Notes', onPress: onOpenNotes },
          {
            icon: SlidersHorizontal,
            label: 'Project settings',
            ...getOverlayItemProps('settings'),
          },
          ...(freeTakeClip ? [tempoItem] : []),
        ]}
      />
      {overlayName === 'export' && <ExportSheet onClose={closeOverlay} />}
      {overlayName === 'import' && <ImportFlow onClose={closeOverlay} />}
      {overlayName === 'takes' && <TakesSheet onClose={closeOverlay} />}
      {overlayName === 'settings' && <ProjectSettingsSheet onClose={closeOverlay} />}
      {tempoSheetClip && (
        <TempoSheet clip={tempoSheetClip} onClose={() => setTempoSheetClip(undefined)} />
      )}
    </>
  );
}
