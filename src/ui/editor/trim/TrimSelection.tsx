import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import type { MarkerLimits } from '../../../domain/marker';
import type { FrameRange } from '../../../domain/types';
import { panelColors } from '../waveformPanel/panelColors';
import { convertFrameToBoundedX } from '../waveformPanel/viewport';
import { TrimHandle } from './TrimHandle';
import { useTrimHandle, type TrimHandleOptions } from './useTrimHandle';

/** The border reaches under the handles, so that no seam shows at a fractional position. */
const BORDER_OVERLAP = 1;

interface TrimSelectionProps extends TrimHandleOptions {
  range: FrameRange;
  startLimits: MarkerLimits;
  endLimits: MarkerLimits;
}

/** Frames the audible range between two handles, and dims the audio outside it. */
export function TrimSelection({ range, startLimits, endLimits, ...options }: TrimSelectionProps) {
  const { viewport } = options;
  const { width } = viewport;
  const startHandle = useTrimHandle('start', range.startFrame, startLimits, options);
  const endHandle = useTrimHandle('end', range.endFrame, endLimits, options);
  // A worklet copies all of an object that it names, and a handle's gesture cannot be copied.
  const startFrame = startHandle.animatedFrame;
  const endFrame = endHandle.animatedFrame;
  const startX = useDerivedValue(() => convertFrameToBoundedX(startFrame.get(), viewport));
  const endX = useDerivedValue(() => convertFrameToBoundedX(endFrame.get(), viewport));

  const leftMaskStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(startX.get(), width) - width }],
  }));
  const rightMaskStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(endX.get(), 0) }],
  }));
  const borderStyle = useAnimatedStyle(() => ({
    left: startX.get() - BORDER_OVERLAP,
    width: Math.max(endX.get() - startX.get(), 0) + 2 * BORDER_OVERLAP,
  }));

  return (
    <>
      <Animated.View style={[styles.mask, leftMaskStyle]} />
      <Animated.View style={[styles.mask, rightMaskStyle]} />
      <Animated.View style={[styles.border, borderStyle]} />
      <TrimHandle handle={startHandle} x={startX} otherX={endX} />
      <TrimHandle handle={endHandle} x={endX} otherX={startX} />
    </>
  );
}

const styles = StyleSheet.create({
  mask: {
    position: 'absolute',
    inset: 0,
    opacity: 0.72,
    backgroundColor: panelColors.background,
    pointerEvents: 'none',
  },
  border: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: panelColors.accent,
    pointerEvents: 'none',
  },
});
