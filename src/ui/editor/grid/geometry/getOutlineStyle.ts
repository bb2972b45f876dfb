import type { ViewStyle } from 'react-native';

/** A line outside a view's edge. Android draws a `boxShadow` only from version 9. */
export function getOutlineStyle(width: number, color: string, offset = 0): ViewStyle {
  return { outlineStyle: 'solid', outlineWidth: width, outlineColor: color, outlineOffset: offset };
}
