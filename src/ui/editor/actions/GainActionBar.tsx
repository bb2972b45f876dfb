import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { setClipGain } from '../../../domain/edits/clipEdits';
import { Text } from '../../components/Text';
import { GainSlider } from '../GainSlider';
import { useEditorState } from '../session/useEditorSession';
import { ActionBar } from './ActionBar';

export function GainActionBar({ clipId, onClose }: { clipId: string; onClose: () => void }) {
  const savedClip = useEditorState((state) => state.document.clips[clipId]);
  const previewedClip = useEditorState((state) => state.previewDocument?.clips[clipId]);
  const percentage = Math.round((previewedClip ?? savedClip).gain * 100);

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
        <GainSlider
          label="Gain"
          value={savedClip.gain}
          setGain={(draft, gain) => setClipGain(draft, clipId, gain)}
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
