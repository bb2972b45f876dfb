import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useEditorSession } from '../../session/useEditorSession';
import { smoothPlayhead } from '../geometry/smoothPlayhead';
import { useFrameLoop } from './useFrameLoop';
import { useGridViewport } from './useGridViewport';

/** Drives the viewport's `playheadBar` from the transport, without a render. */
export function usePlayheadPosition(): void {
  const { transport } = useEditorSession();
  const { playheadBar } = useGridViewport();
  const reportedBar = useSharedValue(0);
  const isRunning = useSharedValue(false);

  useFrameLoop(isRunning, (elapsedMs) => {
    'worklet';
    playheadBar.set(smoothPlayhead(playheadBar.get(), reportedBar.get(), elapsedMs));
  });

  useEffect(
    () =>
      transport.store.subscribe((state, previousState) => {
        const isStopped = state.status === 'stopped';
        reportedBar.set(state.playheadBar);
        if (isStopped || previousState.status === 'starting') playheadBar.set(state.playheadBar);
        if (state.status !== previousState.status) isRunning.set(!isStopped);
      }),
    [isRunning, playheadBar, reportedBar, transport],
  );
}
