import { useEffect } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { useEditorSession } from '../../useEditorSession';
import { smoothPlayhead } from '../geometry/smoothPlayhead';
import { useViewport } from './useViewport';

/** Drives the viewport's `playheadBar` from the transport, without a render. */
export function usePlayheadPosition(): void {
  const { transport } = useEditorSession();
  const { playheadBar } = useViewport();
  const reportedBar = useSharedValue(0);

  const smoothing = useFrameCallback(({ timeSincePreviousFrame }) => {
    const elapsedMs = timeSincePreviousFrame ?? 0;
    playheadBar.set(smoothPlayhead(playheadBar.get(), reportedBar.get(), elapsedMs));
  }, false);

  useEffect(
    () =>
      transport.store.subscribe((state, previousState) => {
        const isRunning = state.status !== 'stopped';
        reportedBar.set(state.playheadBar);
        if (!isRunning || previousState.status === 'starting') playheadBar.set(state.playheadBar);
        if (smoothing.isActive !== isRunning) smoothing.setActive(isRunning);
      }),
    [playheadBar, reportedBar, smoothing, transport],
  );
}
