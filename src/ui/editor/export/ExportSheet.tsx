import { useEffect, useMemo, useState } from 'react';
import { listClips } from '../../../domain/document';
import type { ExportOptions } from '../../../engine/export/exportOptions';
import type { ExportResult } from '../../../engine/export/exportProject';
import { summarizeExport } from '../../../engine/export/exportSummary';
import { useEngine } from '../../hooks/useEngine';
import { ConfirmDialog } from '../../overlays/ConfirmDialog';
import { Sheet } from '../../overlays/Sheet';
import { useOverlay } from '../../overlays/useOverlay';
import { useEditorState } from '../session/useEditorSession';
import { ExportActions } from './ExportActions';
import { ExportFields } from './ExportFields';
import { ExportStatus } from './ExportStatus';
import { OmittedAudioNotice } from './OmittedAudioNotice';
import { hideShareToast, shareExport } from './shareExport';
import { useExport } from './useExport';

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { shareSheet } = useEngine().services;
  const document = useEditorState((state) => state.document);
  const overlay = useOverlay(onClose);
  const { state, startExport, cancelExport, resetExport } = useExport(closeAndShare);
  const [isConfirmingSilence, setIsConfirmingSilence] = useState(false);
  const [options, setOptions] = useState<ExportOptions>({
    fileName: document.project.name,
    format: 'mix',
    range: 'wholeSong',
    bitDepth: 16,
  });
  const { format, range, bitDepth } = options;
  const summary = useMemo(
    () => summarizeExport(document, { format, range, bitDepth }),
    [document, format, range, bitDepth],
  );
  const hasClips = listClips(document).length > 0;
  const isRendering = state.status === 'rendering';

  // The previous export's toast would offer a file that the next export deletes.
  useEffect(() => hideShareToast(), []);

  function closeAndShare(result: ExportResult) {
    overlay.closeAndRun(() => void shareExport(shareSheet, result));
  }

  function changeOptions(changes: Partial<ExportOptions>) {
    setOptions((previousOptions) => ({ ...previousOptions, ...changes }));
    resetExport();
  }

  function requestExport() {
    if (summary.isSilent) setIsConfirmingSilence(true);
    else void startExport(options);
  }

  function describeSilence() {
    if (summary.silencedTracks.length > 0) return 'Mute or solo silences every clip.';
    return hasClips ? 'The loop is empty.' : 'This project is empty.';
  }

  const footer = (
    <>
      <ExportStatus state={state} format={format} summary={summary} />
      <ExportActions
        state={state}
        canExport={summary.canExport}
        onStart={requestExport}
        onRestart={(gain) => void startExport(options, gain)}
        onCancel={cancelExport}
        onShare={closeAndShare}
      />
    </>
  );

  return (
    <>
      <Sheet overlay={overlay} title="Export" footer={footer} isDismissible={!isRendering}>
        <OmittedAudioNotice summary={summary} />
        <ExportFields
          options={options}
          hasClips={hasClips}
          isDisabled={isRendering}
          onChange={changeOptions}
        />
      </Sheet>
      {isConfirmingSilence && (
        <ConfirmDialog
          title="Export a silent file?"
          message={describeSilence()}
          confirmLabel="Export anyway"
          onConfirm={() => startExport(options)}
          onClose={() => setIsConfirmingSilence(false)}
        />
      )}
    </>
  );
}
