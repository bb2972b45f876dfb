import { useEffect, useState } from 'react';
import { importAudio } from '../../../engine/import/importAudio';
import type { TaskControl } from '../../../engine/longTask';
import { useEngine } from '../../hooks/useEngine';
import { useMountEffect } from '../../hooks/useMountEffect';
import { useTask } from '../../hooks/useTask';
import { ProgressDialog } from '../../overlays/ProgressDialog';
import { useOverlay } from '../../overlays/useOverlay';
import { hideTransientToast } from '../../toast/showToast';
import { useEditorSession } from '../session/useEditorSession';
import { showBarLimitToast } from '../toasts/showBarLimitToast';
import { showImportErrorToast } from './showImportErrorToast';

/** Opens the file picker when it mounts, and imports the picked file at the selected cell. */
export function ImportFlow({ onClose }: { onClose: () => void }) {
  const engine = useEngine();
  const { editor, transport } = useEditorSession();
  const { progress, runTask, cancelTask } = useTask();
  const overlay = useOverlay(onClose);
  const [fileName, setFileName] = useState<string | null>(null);

  async function pickAndImportFile(control: TaskControl) {
    await transport.stopTransport();
    const file = await engine.services.filePicker.pickFile('audio');
    if (!file) return;
    // The error of an earlier import would appear to be about this file.
    hideTransientToast();
    setFileName(file.name);
    const result = await importAudio(engine, editor, file, control);
    if (result.isCutAtBarLimit) showBarLimitToast(editor, result.placement);
  }

  useMountEffect(() => {
    void runTask(pickAndImportFile).catch(showImportErrorToast).finally(overlay.close);
  });

  // Cancel and Android's Back both close the dialog.
  useEffect(() => {
    if (overlay.isClosing) cancelTask();
  }, [overlay.isClosing, cancelTask]);

  if (fileName === null) return null;
  return (
    <ProgressDialog
      overlay={overlay}
      title="Importing"
      subject={fileName}
      progress={progress}
      onCancel={overlay.close}
    />
  );
}
