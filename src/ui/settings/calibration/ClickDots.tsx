import { StyleSheet, View } from 'react-native';
import { CALIBRATION_CLICK_COUNT } from '../../../engine/calibration/measureRouteLatency';
import { Text } from '../../components/Text';
import { radii } from '../../theme/metrics';
import type { ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';

interface ClickDotsProps {
  filledCount: number;
  color: ColorName;
  /** Ends the caption: "3 of 8 clicks played". */
  verb: 'played' | 'agreed';
}

export function ClickDots({ filledCount, color, verb }: ClickDotsProps) {
  const { colors } = useTheme();
  const dotColors = Array.from({ length: CALIBRATION_CLICK_COUNT }, (_, clickIndex) =>
    clickIndex < filledCount ? colors[color] : colors.outline,
  );

  return (
    <View style={styles.container}>
      <View style={styles.dots}>
        {dotColors.map((backgroundColor, clickIndex) => (
          <View key={clickIndex} style={[styles.dot, { backgroundColor }]} />
        ))}
      </View>
      <Text variant="caption" color="textMuted" isTabular>
        {filledCount} of {CALIBRATION_CLICK_COUNT} clicks {verb}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 10, marginTop: 18 },
  dots: { flexDirection: 'row', gap: 10 },
  dot: { width: 12, height: 12, borderRadius: radii.pill },
});
