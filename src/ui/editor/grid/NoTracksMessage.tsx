import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { ADD_TRACK_ROW_HEIGHT, EXPANDED_HEADER_WIDTH, RULER_HEIGHT } from './geometry/gridLayout';

/** Sits beside the + Track button. */
export function NoTracksMessage() {
  return (
    <View style={styles.message}>
      <Text weight="semibold">No tracks</Text>
      <Text variant="caption" color="textMuted">
        Add one, or just start recording.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    position: 'absolute',
    top: RULER_HEIGHT,
    left: EXPANDED_HEADER_WIDTH + 8,
    right: 8,
    minHeight: ADD_TRACK_ROW_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
