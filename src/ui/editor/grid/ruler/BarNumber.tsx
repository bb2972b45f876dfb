import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../theme/theme';
import { getBarsPerCell } from '../geometry/zoom';

/** A cell this wide holds three digits with the full indent, at any font scale. */
const WIDE_CELL_WIDTH = 36;

interface BarNumberProps {
  barIndex: number;
  barWidth: number;
  color: ColorName;
}

export function BarNumber({ barIndex, barWidth, color }: BarNumberProps) {
  const barNumber = barIndex + 1;
  const barsPerCell = getBarsPerCell(barWidth);
  const isWide = barsPerCell * barWidth >= WIDE_CELL_WIDTH;
  // Three digits in every narrow cell would run together.
  const isOddCell = (barIndex / barsPerCell) % 2 === 1;
  if (!isWide && barNumber >= 100 && isOddCell) return null;

  return (
    <Text
      variant="tiny"
      weight="semibold"
      color={color}
      isTabular
      maxFontSizeMultiplier={1.15}
      style={[styles.number, isWide && barsPerCell === 1 ? styles.wide : styles.narrow]}
    >
      {barNumber}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A fixed width keeps the digits on one line while a pinch narrows their cell.
  number: { width: 30 },
  wide: { marginLeft: 10, fontSize: 12 },
  narrow: { marginLeft: 4 },
});
