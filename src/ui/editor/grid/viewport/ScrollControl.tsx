import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { clampNumber } from '../../../../domain/clamp';
import {
  getAdjustableProps,
  type AccessibilityAction,
} from '../../../accessibility/accessibilityProps';
import { animateScroll } from './scrollAnimations';

interface ScrollControlProps {
  /** The plural of what is scrolled through. */
  itemName: 'bars' | 'tracks';
  itemCount: number;
  offset: SharedValue<number>;
  viewportSize: number;
  getExtent: () => { itemSize: number; maxOffset: number };
  onScroll?: () => void;
  otherActions?: AccessibilityAction[];
}

/** An invisible adjustable element, with which a screen reader scrolls one axis by pages. */
export function ScrollControl({
  itemName,
  itemCount,
  offset,
  viewportSize,
  getExtent,
  onScroll,
  otherActions,
}: ScrollControlProps) {
  function scrollByPage(direction: 1 | -1) {
    const { itemSize, maxOffset } = getExtent();
    const itemsPerPage = Math.max(1, Math.floor(viewportSize / itemSize));
    const pageSize = itemsPerPage * itemSize;
    const targetOffset = clampNumber(offset.get() + direction * pageSize, 0, maxOffset);
    onScroll?.();
    animateScroll(offset, targetOffset);

    const firstIndex = Math.round(targetOffset / itemSize);
    const endIndex = Math.min(itemCount, firstIndex + itemsPerPage);
    AccessibilityInfo.announceForAccessibility(
      `Showing ${itemName} ${firstIndex + 1} to ${endIndex} of ${itemCount}`,
    );
  }

  return (
    <View
      {...getAdjustableProps({
        label: `Visible ${itemName}`,
        incrementLabel: `Next ${itemName}`,
        decrementLabel: `Previous ${itemName}`,
        onAdjust: scrollByPage,
        otherActions,
      })}
      style={StyleSheet.absoluteFill}
    />
  );
}
