import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { clampNumber } from '../../../../domain/clamp';
import type { Clip } from '../../../../domain/types';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../theme/theme';
import { useGridViewport } from '../viewport/useGridViewport';

/** A narrower clip has no room for a legible name. */
const MIN_CLIP_WIDTH = 48;
/** A narrower clip needs half of its left margin for a name of seven characters. */
const MIN_FULL_MARGIN_CLIP_WIDTH = 58;
/** A narrower clip scrolls away soon after its name, and is not worth an animated style. */
const MIN_STICKY_CLIP_WIDTH = 160;
/** A sticky name stops this far before the clip's end, and scrolls away with it. */
const STICKY_END_MARGIN = 72;

type ClipBars = Pick<Clip, 'startBar' | 'lengthBars'>;

interface ClipNameProps extends ClipBars {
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
    <StickyContainer startBar={startBar} lengthBars={lengthBars}>
      {text}
    </StickyContainer>
  ) : (
    <View style={[styles.name, clipWidth < MIN_FULL_MARGIN_CLIP_WIDTH && styles.narrowName]}>
      {text}
    </View>
  );
}

function StickyContainer({ startBar, lengthBars, children }: PropsWithChildren<ClipBars>) {
  const { scrollX, barWidth } = useGridViewport();
  const stickyStyle = useAnimatedStyle(() => {
    const hiddenWidth = scrollX.get() - startBar * barWidth.get();
    const maxOffset = Math.max(0, lengthBars * barWidth.get() - STICKY_END_MARGIN);
    return { transform: [{ translateX: clampNumber(hiddenWidth, 0, maxOffset) }] };
  });
  return <Animated.View style={[styles.name, stickyStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  name: { position: 'absolute', top: 5, left: 8, right: 2 },
  narrowName: { left: 4 },
});
