import type { ExportResult } from '../../../engine/export/exportProject';
import type { ShareSheet } from '../../../services/system';
import { hideTaggedToast, showToast } from '../../toast/showToast';

const SHARE_TOAST_TAG = 'share';

/** Opens the system's share sheet, then offers it again in a toast. Never rejects. */
export async function shareExport(shareSheet: ShareSheet, result: ExportResult): Promise<void> {
  const actions = [{ label: 'Share again', onPress: () => void shareExport(shareSheet, result) }];
  try {
    await shareSheet.shareFile(result.path, result.mimeType);
    showToast({ message: 'Saved', actions, tag: SHARE_TOAST_TAG });
  } catch {
    showToast({ message: "Couldn't share the file", actions, isError: true, tag: SHARE_TOAST_TAG });
  }
}

export function hideShareToast(): void {
  hideTaggedToast(SHARE_TOAST_TAG);
}
