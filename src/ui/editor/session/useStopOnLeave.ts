import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { TakeResult } from '../../../engine/recording/saveTake';
import { describeSavedTake } from '../../messages/describeEdit';
import { runAction } from '../../messages/runAction';
import { useRootNavigation } from '../../navigation/routes';
import { showToast } from '../../toast/showToast';
import { useEditorSession, useTransportState } from './useEditorSession';
import { useTransportStop } from './useTransportStop';

/**
 * Delays Back until the transport has stopped and its take is saved. If the save fails, the editor
 * stays open for Retry. An unmount without Back, as after a render error, also stops and saves.
 */
export function useStopOnLeave(): void {
  const navigation = useRootNavigation();
  const { editor, transport } = useEditorSession();
  const isRunning = useTransportState((state) => state.status !== 'stopped');
  const takeResultRef = useRef<TakeResult | null>(null);

  useTransportStop(({ takeResult }) => {
    takeResultRef.current ??= takeResult;
  });

  async function stopTransport(): Promise<TakeResult | null> {
    takeResultRef.current = null;
    await transport.stopTransport();
    return takeResultRef.current;
  }

  async function stopAndLeave(action: NavigationAction) {
    const takeResult = await stopTransport();
    const hasLeftAlready = !navigation.isFocused();
    if (hasLeftAlready || takeResult?.status === 'saveFailed') return;

    navigation.dispatch(action);
    if (takeResult?.status !== 'saved') return;
    // This replaces the take's toast, whose actions need the editor.
    const { document } = editor.store.getState();
    showToast({ message: describeSavedTake(document, takeResult.placement) });
  }

  usePreventRemove(isRunning, ({ data }) => runAction(() => stopAndLeave(data.action)));
  useEffect(() => () => runAction(transport.stopTransport), [transport]);
}
