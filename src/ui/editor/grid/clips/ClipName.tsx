import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Clip } from '../../../../domain/types';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../theme/theme';
import { useViewport } from '../viewport/useViewport';

/** A narrower clip has no room for a legible name. */
const MIN_CLIP_WIDTH = 48;
/** A narrower clip scrolls away soon after its name, and is not worth an animated style. */
const MIN_STICKY_CLIP_WIDTH = 160;

interface ClipNameProps extends Pick<Clip, 'startBar' | 'lengthBars'> {
  name: string;
  color: ColorName;
  barWidth: number;
  /** Keeps the name in the viewport when the start of a long clip scrolls out of it. */
  isSticky: boolean;
}

export function ClipName({ name, color, startBar, lengthBars, barWidth, isSticky }: ClipNameProps) {
  const clipWidth = lengthBars * barWidth;
  if (clipWidth < MIN_CLIP_WIDTH) return null;

  const text = (
    <Text variant="tiny" weight="semibold" color={color} numberOfLines={1}>
      {name}
    </Text>
  );
  return isSticky && clipWidth >= MIN_STICKY_CLIP_WIDTH ? (
    <StickyContainer startBar={startBar}>{text}</StickyContainer>
  ) : (
    <View style={styles.name}>{text}</View>
  );
}

function StickyContainer({ startBar, children }: PropsWithChildren<{ startBar: number }>) {
  const { scrollX, barWidth } = useViewport();
  const stickyStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, scrollX.get() - startBar * barWidth.get()) }],
  }));
  return <Animated.View style={[styles.name, stickyStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ name: { position: 'absolute', top: 5, left: 8, right: 2 } });
