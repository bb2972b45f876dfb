import { View } from 'react-native';
import { clampNumber } from '../../domain/clamp';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/metrics';
import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ label, progress, color = 'accent', height = 6 }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(clampNumber(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={{ width: `${percentage}%`, height, backgroundColor: colors[color] }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
}));
