import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useEditorState } from '../../session/useEditorSession';
import { EXPANDED_HEADER_WIDTH, RULER_HEIGHT } from '../geometry/gridLayout';
import { useScrollGesture } from '../gestures/useScrollGesture';
import type { GridView } from '../viewport/useGridView';
import { useGridViewport } from '../viewport/useGridViewport';
import { AddTrackButton } from './AddTrackButton';
import { TrackHeader } from './TrackHeader';
import { TrackOverlay, type TrackOverlayRequest } from './TrackOverlay';

export function HeaderColumn({ view: { layout, region } }: { view: GridView }) {
  const styles = useStyles();
  const { scrollY } = useGridViewport();
  const tracks = useEditorState((state) => state.document.tracks);
  const [overlayRequest, setOverlayRequest] = useState<TrackOverlayRequest | null>(null);
  const scrollGesture = useScrollGesture('y', layout);
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }));
  const { isCollapsed, headerWidth, rowHeight } = layout;
  const headersHeight = tracks.length * rowHeight;

  return (
    <>
      <GestureDetector gesture={scrollGesture}>
        <View collapsable={false} style={styles.column}>
          <View style={[styles.swipeArea, { width: headerWidth }]} />
          <Animated.View
            style={[styles.headers, { width: headerWidth, height: headersHeight }, scrollStyle]}
          >
            {tracks.slice(region.startTrackIndex, region.endTrackIndex).map((track) => (
              <TrackHeader
                key={track.id}
                track={track}
                isCollapsed={isCollapsed}
                width={headerWidth}
                height={rowHeight}
                onOpenOverlay={setOverlayRequest}
              />
            ))}
          </Animated.View>
          <Animated.View style={[styles.addTrack, { top: headersHeight }, scrollStyle]}>
            <AddTrackButton />
          </Animated.View>
        </View>
      </GestureDetector>
      {overlayRequest && <TrackOverlay request={overlayRequest} onChange={setOverlayRequest} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // + Track keeps its width when the headers collapse, so touches beside them pass to the lanes.
  column: {
    position: 'absolute',
    top: RULER_HEIGHT,
    bottom: 0,
    width: EXPANDED_HEADER_WIDTH,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  // On Android, a gesture cannot start on a view that has no background.
  swipeArea: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.background },
  headers: { position: 'absolute' },
  addTrack: { position: 'absolute', left: 0, right: 0 },
}));
