import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { setClipGain } from '../../../domain/edits/clipEdits';
import { MAX_GAIN } from '../../../domain/limits';
import { ActionBar } from '../../components/ActionBar';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { runAction } from '../../messages/runAction';
import { useEditorSession, useEditorState } from '../useEditorSession';

export function GainActionBar({ clipId, onClose }: { clipId: string; onClose: () => void }) {
  const { editor } = useEditorSession();
  const savedClip = useEditorState((state) => state.document.clips[clipId]);
  const previewedClip = useEditorState((state) => state.previewDocument?.clips[clipId]);
  const percentage = Math.round((previewedClip ?? savedClip).gain * 100);

  // A second finger can close the bar during a drag, which then never commits.
  useEffect(() => () => editor.store.setState({ previewDocument: null }), [editor]);

  function previewGain(gain: number) {
    runAction(() => editor.previewEdit((draft) => setClipGain(draft, clipId, gain)));
  }

  function commitGain(gain: number) {
    runAction(() => editor.applyEdit((draft) => setClipGain(draft, clipId, gain)));
  }

  return (
    <ActionBar items={[{ icon: Check, label: 'Done', onPress: onClose }]}>
      <View style={styles.control}>
        <View aria-hidden style={styles.readout}>
          <Text weight="semibold" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {`${percentage}%`}
          </Text>
          <Text variant="tiny" color="textMuted">
            Gain
          </Text>
        </View>
        <Slider
          label="Gain"
          value={savedClip.gain}
          maximumValue={MAX_GAIN}
          onValueChange={previewGain}
          onValueCommit={commitGain}
          style={styles.slider}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  control: { width: '82%', flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
  readout: { width: 76, alignItems: 'center', gap: 4 },
  slider: { flex: 1 },
});
