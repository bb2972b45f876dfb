import { ActivityIndicator } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Touchable } from '../../controls/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, TRANSITION_MS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export const RECORD_BUTTON_SIZE = 72;

const CIRCLE = { size: 58, radius: 29 };
const SQUARE = { size: 28, radius: 7 };
const TIMING = { duration: TRANSITION_MS };

interface RecordButtonProps {
  isRecording: boolean;
  isSaving: boolean;
  onPress: () => void;
}

export function RecordButton({ isRecording, isSaving, onPress }: RecordButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={isRecording ? 'Stop recording' : 'Record'}
      aria-busy={isSaving}
      isDisabled={isSaving}
      isDimmedWhenDisabled={false}
      onPress={() => onPress()}
      style={styles.ring}
    >
      {isSaving ? (
        <ActivityIndicator aria-hidden color={colors.record} />
      ) : (
        <RecordShape {...(isRecording ? SQUARE : CIRCLE)} />
      )}
    </Touchable>
  );
}

function RecordShape({ size, radius }: { size: number; radius: number }) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(size, TIMING),
    height: withTiming(size, TIMING),
    borderRadius: withTiming(radius, TIMING),
  }));
  return <Animated.View style={[styles.shape, animatedStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.pill,
  },
  shape: { backgroundColor: colors.record },
}));
