import { getMaxScrollX, type GridLayout } from '../geometry/gridLayout';
import { ScrollControl } from '../viewport/ScrollControl';
import { useGridViewport } from '../viewport/useGridViewport';
import { zoomGrid } from '../viewport/zoomGrid';

/** Does for a screen reader what a horizontal swipe and a pinch do. */
export function VisibleBarsControl({ layout }: { layout: GridLayout }) {
  const viewport = useGridViewport();

  function getExtent() {
    const barWidth = viewport.barWidth.get();
    return { itemSize: barWidth, maxOffset: getMaxScrollX(layout, barWidth) };
  }

  return (
    <ScrollControl
      itemName="bars"
      itemCount={layout.barCount}
      offset={viewport.scrollX}
      viewportSize={layout.viewportWidth}
      getExtent={getExtent}
      onScroll={() => viewport.isFollowingPlayhead.set(false)}
      otherActions={[
        { name: 'zoomIn', label: 'Zoom in', onPerform: () => zoomGrid(viewport, 2, layout) },
        {
          name: 'zoomOut',
          label: 'Zoom out',
          onPerform: () => zoomGrid(viewport, 0.5, layout),
        },
      ]}
    />
  );
}
