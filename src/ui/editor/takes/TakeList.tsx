import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { getTakeRange, type TakeListItem } from '../../../domain/takeList';
import type { AudioFile } from '../../../domain/types';
import { createAudioFileSound } from '../../../engine/playback/audition';
import { useEngine } from '../../hooks/useEngine';
import { SHEET_PADDING_X } from '../../overlays/SheetContent';
import type { OverlayController } from '../../overlays/useOverlay';
import { useSheetAudition } from '../audition/useSheetAudition';
import { TAKE_ROW_HEIGHT, TakeRow } from './TakeRow';

const MAX_SCREEN_HEIGHT_RATIO = 0.55;

interface TakeListProps {
  overlay: OverlayController;
  takes: TakeListItem[];
  onPlace: (audioFile: AudioFile) => void;
}

function getRowLayout(_takes: unknown, index: number) {
  return { index, length: TAKE_ROW_HEIGHT, offset: index * TAKE_ROW_HEIGHT };
}

export function TakeList({ overlay, takes, onPlace }: TakeListProps) {
  const { fileStore } = useEngine().services;
  const { playingKey, toggleSound } = useSheetAudition(overlay);
  const maxHeight = useSafeAreaFrame().height * MAX_SCREEN_HEIGHT_RATIO;
  // Half a row shows that the list scrolls.
  const visibleRowCount = Math.min(takes.length, Math.floor(maxHeight / TAKE_ROW_HEIGHT) + 0.5);

  function toggleTake(audioFile: AudioFile) {
    toggleSound(audioFile.id, () =>
      createAudioFileSound(fileStore, audioFile, getTakeRange(audioFile), 1),
    );
  }

  return (
    <FlatList
      data={takes}
      keyExtractor={({ audioFile }) => audioFile.id}
      getItemLayout={getRowLayout}
      // Each row loads its peaks when it mounts, so few rows mount at a time.
      initialNumToRender={Math.ceil(visibleRowCount)}
      maxToRenderPerBatch={4}
      windowSize={5}
      style={[styles.list, { height: visibleRowCount * TAKE_ROW_HEIGHT }]}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <TakeRow
          take={item}
          isPlaying={playingKey === item.audioFile.id}
          onPlayPress={() => toggleTake(item.audioFile)}
          onPlacePress={() => onPlace(item.audioFile)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // Puts the scroll indicator at the edge of the sheet.
  list: { marginTop: -6, marginHorizontal: -SHEET_PADDING_X },
  content: { paddingHorizontal: SHEET_PADDING_X },
});
