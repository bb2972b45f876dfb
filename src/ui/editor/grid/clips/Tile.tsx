import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BarRange } from '../../../../domain/types';
import { getRangeStyle } from '../geometry/rangeStyles';

interface TileProps extends PropsWithChildren {
  /** In bars from the clip's start. */
  range: BarRange;
  lengthBars: number;
  top: number;
}

/** Positions one SVG in a clip. */
export function Tile({ range, lengthBars, top, children }: TileProps) {
  const rangeStyle = getRangeStyle(range, { startBar: 0, endBar: lengthBars });
  return (
    <View testID="clip-tile" style={[rangeStyle, styles.tile, { top }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android allocates a bitmap of an SVG's size, and a pinch stretches tiles until the next render.
  tile: { maxWidth: 320 },
});
