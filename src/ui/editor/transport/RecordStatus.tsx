import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useEditorState, useTransportState } from '../useEditorSession';
import { InputLevelMeter } from './InputLevelMeter';
import { ReplacementHint } from './ReplacementHint';

/** What Record will do, or is doing, beside its button. */
export function RecordStatus() {
  const status = useTransportState((state) => state.status);
  const isTakeActive = useEditorState((state) => state.isTakeActive);

  function renderContent() {
    if (status === 'savingTake') return <ProgressLabel text="Saving…" />;
    if (!isTakeActive) return <ReplacementHint />;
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
