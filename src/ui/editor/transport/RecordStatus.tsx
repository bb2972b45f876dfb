import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useEditorState, useTransportState } from '../useEditorSession';
import { InputLevelMeter } from './InputLevelMeter';

/** What Record is doing, beside its button. */
export function RecordStatus() {
  const status = useTransportState((state) => state.status);
  const isTakeActive = useEditorState((state) => state.isTakeActive);

  function renderContent() {
    if (status === 'savingTake') return <ProgressLabel text="Saving…" />;
    if (!isTakeActive) return null;
    if (status === 'starting') return <ProgressLabel text="Starting…" />;
    return <InputLevelMeter />;
  }

  return <View style={styles.container}>{renderContent()}</View>;
}

function ProgressLabel({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center' } });
