import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../controls/IconButton';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Overview, type OverviewProps } from './Overview';
import { fitViewport, MIN_FRAMES_PER_POINT } from './viewport';

const ZOOM_STEP = 3;
/** Aligns the icons, not their touch areas, with the panel's edges. */
const OUTSET = 8;

interface ZoomBarProps extends Omit<OverviewProps, 'width'> {
  focusFrames: number[];
}

export function ZoomBar({ focusFrames, ...overviewProps }: ZoomBarProps) {
  const { viewport, fullRange, actions } = overviewProps;
  const maxFramesPerPoint = fitViewport(fullRange, viewport.width).framesPerPoint;

  return (
    <View style={styles.row}>
      <IconButton
        icon={ZoomOut}
        label="Zoom out"
        color="textMuted"
        iconSize={20}
        isDisabled={viewport.framesPerPoint >= maxFramesPerPoint}
        onPress={() => actions.zoomAtFrames(1 / ZOOM_STEP, [])}
      />
      <Overview {...overviewProps} width={viewport.width - 2 * (MIN_TOUCH_SIZE - OUTSET)} />
      <IconButton
        icon={ZoomIn}
        label="Zoom in"
        color="textMuted"
        iconSize={20}
        isDisabled={viewport.framesPerPoint <= MIN_FRAMES_PER_POINT}
        onPress={() => actions.zoomAtFrames(ZOOM_STEP, focusFrames)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginHorizontal: -OUTSET } });
