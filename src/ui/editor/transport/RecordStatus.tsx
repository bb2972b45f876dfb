import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useEditorState, useTransportState } from '../session/useEditorSession';
import { InputLevelMeter } from './InputLevelMeter';

export function RecordStatus() {
  const status = useTransportState((state) => state.status);
  const isTakeActive = useEditorState((state) => state.isTakeActive);

  function renderContent() {
    if (status === 'savingTake') return <StatusLabel text="Saving…" />;
    if (!isTakeActive) return null;
    if (status === 'starting') return <StatusLabel text="Starting…" />;
    return <InputLevelMeter />;
  }

  return <View style={styles.container}>{renderContent()}</View>;
}

function StatusLabel({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center' } });
