import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { StopEvent } from '../../../engine/transport/transportState';
import { joinSentences } from '../../format/joinSentences';
import { listStopDetails } from '../../messages/describeStop';
import { showToast } from '../../toast/showToast';
import { useEditorSession } from '../session/useEditorSession';
import { useTransportStop } from '../session/useTransportStop';
import { hideRetryToast, showTakeToast } from './showTakeToast';

/** Says what became of the take, and why the transport stopped when the user did not stop it. */
export function useStopToasts(): void {
  const { editor } = useEditorSession();

  function reportStop(event: StopEvent) {
    const { takeResult } = event;
    const details = listStopDetails(event);
    if (takeResult && takeResult.status !== 'discarded') showTakeToast(editor, takeResult, details);
    else if (details.length > 0) showToast({ message: joinSentences(details) });
    else AccessibilityInfo.announceForAccessibility('Stopped');
  }

  useTransportStop(reportStop);
  useEffect(() => hideRetryToast, []);
}
