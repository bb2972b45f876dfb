import Headphones from 'lucide-react-native/icons/headphones';
import { StyleSheet, View } from 'react-native';
import { listClips } from '../../domain/document';
import { Text } from '../components/Text';
import { useTheme } from '../theme/useTheme';
import { useEditorState, useTransportState } from './useEditorSession';

export function EmptyProjectHint() {
  const { colors } = useTheme();
  const isEmpty = useEditorState((state) => listClips(state.document).length === 0);
  const hasActionBar = useEditorState((state) => Boolean(state.selectedItem ?? state.copiedClip));
  const selectedBar = useEditorState((state) => state.selectedBar);
  const isStopped = useTransportState((state) => state.status === 'stopped');
  if (!isEmpty || !isStopped || hasActionBar) return null;

  return (
    <View style={styles.hint}>
      <Text variant="rowTitle" isCentered>
        {`Tap Record to start at bar ${selectedBar + 1}`}
      </Text>
      <View style={styles.advice}>
        <Headphones size={16} color={colors.textMuted} />
        <Text variant="caption" color="textMuted" style={styles.adviceText}>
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
