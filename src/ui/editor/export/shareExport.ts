import type { ExportResult } from '../../../engine/export/exportProject';
import type { ShareSheet } from '../../../services/system';
import { showToast } from '../../toast/showToast';

/** Opens the system's share sheet, then offers it again in a toast. Never rejects. */
export async function shareExport(shareSheet: ShareSheet, result: ExportResult): Promise<void> {
  const actions = [{ label: 'Share again', onPress: () => void shareExport(shareSheet, result) }];
  try {
    await shareSheet.shareFile(result.path, result.mimeType);
    showToast({ message: 'Saved', actions });
  } catch {
    showToast({ message: "Couldn't share the file", actions, isError: true });
  }
}
