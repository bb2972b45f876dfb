import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useEditorSession } from '../session/useEditorSession';

/** The meter rises at once and falls by this factor per tick, so that a short peak is visible. */
const DECAY_FACTOR = 0.96;
/** On the meter's square-root scale, this is about −1.8 dBFS. */
const CLIPPING_THRESHOLD = 0.9;

export function InputLevelMeter() {
  const { record: clippingColor, success: normalColor } = useTheme().colors;
  const styles = useStyles();
  const { transport } = useEditorSession();
  const fillRatio = useSharedValue(0);

  useEffect(() => {
    // Reading a shared value would block this thread until the UI thread answers.
    let latestRatio = 0;
    return transport.store.subscribe(({ inputLevel }) => {
      latestRatio = Math.max(Math.sqrt(inputLevel), latestRatio * DECAY_FACTOR);
      fillRatio.set(latestRatio);
    });
  }, [fillRatio, transport]);

  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: fillRatio.get() > CLIPPING_THRESHOLD ? clippingColor : normalColor,
    transform: [{ scaleX: fillRatio.get() }],
  }));

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 5,
    marginTop: 'auto',
    marginBottom: 6,
    marginLeft: 12,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  fill: { flex: 1, transformOrigin: 'left' },
}));
