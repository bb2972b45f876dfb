import { StyleSheet, View } from 'react-native';
import type { Thumbnail, ThumbnailRow } from '../../domain/thumbnail';
import { radii } from '../theme/metrics';
import { darkTheme, trackColors } from '../theme/theme';

const ROW_WIDTH = 48;
const BLOCK_GAP = 1;
const EMPTY_CELLS = [0, 1, 2, 3].map((column) => ({ startColumn: column, endColumn: column + 1 }));

/** A project without clips shows one row of empty cells. */
export function ProjectThumbnail({ thumbnail: { rows, columnCount } }: { thumbnail: Thumbnail }) {
  return (
    <View aria-hidden style={styles.tile}>
      {rows.map(({ trackId, colorIndex, blocks }) => (
        <BlockRow
          key={trackId}
          blocks={blocks}
          columnCount={columnCount}
          color={trackColors[colorIndex]}
        />
      ))}
      {rows.length === 0 && (
        <BlockRow
          blocks={EMPTY_CELLS}
          columnCount={EMPTY_CELLS.length}
          color={darkTheme.colors.outline}
        />
      )}
    </View>
  );
}

interface BlockRowProps {
  blocks: ThumbnailRow['blocks'];
  columnCount: number;
  color: string;
}

function BlockRow({ blocks, columnCount, color }: BlockRowProps) {
  const columnWidth = ROW_WIDTH / columnCount;
  return (
    <View style={styles.row}>
      {blocks.map(({ startColumn, endColumn }) => {
        const left = startColumn * columnWidth + BLOCK_GAP / 2;
        const width = (endColumn - startColumn) * columnWidth - BLOCK_GAP;
        return (
          <View key={startColumn} style={[styles.block, { left, width, backgroundColor: color }]} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Dark in both themes, because the track colors are too pale on a light background.
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.control,
    backgroundColor: darkTheme.colors.background,
  },
  row: { width: ROW_WIDTH, height: 9 },
  block: { position: 'absolute', height: '100%', borderRadius: 2.5 },
});
