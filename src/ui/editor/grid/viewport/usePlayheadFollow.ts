import { useEffect } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useEditorSession } from '../../session/useEditorSession';
import type { GridLayout } from '../geometry/gridLayout';
import { getScrollXForPlayhead } from '../geometry/scrollTargets';
import { useActiveLoop } from '../useActiveLoop';
import { animateScroll } from './scrollAnimations';
import { useGridViewport } from './useGridViewport';

/** Scrolls by a page when the playhead leaves the viewport, from each start until a gesture. */
export function usePlayheadFollow(layout: GridLayout): void {
  const { transport } = useEditorSession();
  const { scrollX, barWidth, playheadBar, isPinching, isFollowingPlayhead } = useGridViewport();
  const loop = useActiveLoop();

  useEffect(
    () =>
      transport.store.subscribe(({ status }, previousState) => {
        if (status === 'stopped' || status === 'starting') isFollowingPlayhead.set(false);
        else if (previousState.status === 'starting') isFollowingPlayhead.set(true);
      }),
    [isFollowingPlayhead, transport],
  );

  useAnimatedReaction(
    () => {
      if (!isFollowingPlayhead.get() || isPinching.get()) return null;
      const zoom = { scrollX: scrollX.get(), barWidth: barWidth.get() };
      return getScrollXForPlayhead(playheadBar.get(), loop, zoom, layout);
    },
    (targetScrollX, previousTargetScrollX) => {
      if (targetScrollX === null || targetScrollX === previousTargetScrollX) return;
      animateScroll(scrollX, targetScrollX);
    },
  );
}
