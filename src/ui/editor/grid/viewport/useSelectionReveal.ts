import { useEffect, useEffectEvent } from 'react';
import type { BarRange } from '../../../../domain/types';
import { findArmedTrack } from '../../../../engine/editor/editorState';
import {
  useEditorSession,
  useEditorState,
  useTransportState,
} from '../../session/useEditorSession';
import { getClipBounds } from '../geometry/clipBounds';
import type { GridLayout } from '../geometry/gridLayout';
import {
  canFitBars,
  getScrollXForBars,
  getScrollYForTrack,
  isBarPositionVisible,
} from '../geometry/scrollTargets';
import { animateScroll } from './scrollAnimations';
import { useGridViewport } from './useGridViewport';

/** Scrolls to the selected cell or clip when it changes, and to the cell after a stop or a seek. */
export function useSelectionReveal(layout: GridLayout): void {
  const { editor, transport } = useEditorSession();
  const { scrollX, scrollY, barWidth, isFollowingPlayhead } = useGridViewport();
  const armedTrackId = useEditorState((state) => state.armedTrackId);
  const selectedBar = useEditorState((state) => state.selectedBar);
  const selectedItem = useEditorState((state) => state.selectedItem);
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const isStopped = useTransportState((state) => state.status === 'stopped');
  const getZoom = () => ({ scrollX: scrollX.get(), barWidth: barWidth.get() });

  function revealBars(range: BarRange) {
    const zoom = getZoom();
    const targetScrollX = getScrollXForBars(range, zoom, layout);
    if (targetScrollX !== zoom.scrollX) isFollowingPlayhead.set(false);
    animateScroll(scrollX, targetScrollX);
  }

  function revealTrack(trackIndex: number) {
    animateScroll(scrollY, getScrollYForTrack(trackIndex, scrollY.get(), layout));
  }

  const revealArmedTrack = useEffectEvent(() => {
    const armedTrack = findArmedTrack(editor.store.getState());
    if (armedTrack) revealTrack(armedTrack.order);
  });

  // While the transport runs, the grid follows the playhead instead.
  const revealBar = useEffectEvent((barIndex: number) => {
    if (isStopped) revealBars({ startBar: barIndex, endBar: barIndex + 1 });
  });

  const revealClip = useEffectEvent((clipId: string, tapBarPosition: number) => {
    const { document } = editor.store.getState();
    const bounds = getClipBounds(document.clips[clipId], document.tracks);
    const isTapVisible = isBarPositionVisible(bounds.startBar + tapBarPosition, getZoom(), layout);
    revealTrack(bounds.trackIndex);
    if (!isTapVisible || canFitBars(bounds, barWidth.get(), layout)) revealBars(bounds);
  });

  useEffect(() => revealArmedTrack(), [armedTrackId, isTakeActive]);

  useEffect(() => revealBar(selectedBar), [selectedBar, armedTrackId, isStopped]);

  // Return to start changes no state when bar 0 is already selected.
  useEffect(() => {
    const handleSeek = (barIndex: number) => revealBar(barIndex);
    transport.events.on('seek', handleSeek);
    return () => transport.events.off('seek', handleSeek);
  }, [transport]);

  useEffect(() => {
    if (selectedItem?.kind === 'clip') revealClip(selectedItem.clipId, selectedItem.tapBarPosition);
  }, [selectedItem]);
}
