import Headphones from 'lucide-react-native/icons/headphones';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { listClips } from '../../domain/document';
import { Text } from '../components/Text';
import { useTheme } from '../theme/useTheme';
import { useToastInset } from '../toast/useToastInset';
import { useHasActionBar } from './actions/useHasActionBar';
import { useEditorState, useTransportState } from './session/useEditorSession';

export function EmptyProjectHint() {
  const isEmpty = useEditorState((state) => listClips(state.document).length === 0);
  // Without tracks, the grid shows a message of its own.
  const hasTracks = useEditorState((state) => state.document.tracks.length > 0);
  const hasActionBar = useHasActionBar();
  const isStopped = useTransportState((state) => state.status === 'stopped');
  return isEmpty && hasTracks && isStopped && !hasActionBar && <RecordHint />;
}

function RecordHint() {
  const { colors } = useTheme();
  const isTextLarge = useWindowDimensions().fontScale > 1;
  const selectedBar = useEditorState((state) => state.selectedBar);
  const [height, setHeight] = useState(0);
  useToastInset(height);

  return (
    <View style={styles.hint} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <Text variant="rowTitle" isCentered>
        {`Tap Record to start at bar ${selectedBar + 1}`}
      </Text>
      <View style={styles.advice}>
        {!isTextLarge && <Headphones size={16} color={colors.textMuted} />}
        <Text variant="caption" color="textMuted" isCentered style={styles.adviceText}>
          Headphones keep the click out of your take
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', gap: 4, paddingTop: 8, paddingBottom: 16, paddingHorizontal: 20 },
  advice: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  adviceText: { flexShrink: 1, fontSize: 14 },
});
