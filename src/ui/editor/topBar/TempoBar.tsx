import Metronome from 'lucide-react-native/icons/metronome';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { RefObject } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../controls/Touchable';
import { runAction } from '../../messages/runAction';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { useEditorSession, useEditorState } from '../session/useEditorSession';
import { useTapTempo } from '../tempo/useTapTempo';
import { applyBpm } from './applyBpm';
import { BpmField, type BpmFieldHandle } from './BpmField';
import { MAX_CAPTION_SCALE, ProjectToggle } from './ProjectToggle';

const TAP_PADDING = 4;

export function TempoBar({ bpmFieldRef }: { bpmFieldRef: RefObject<BpmFieldHandle | null> }) {
  const styles = useStyles();
  const { editor } = useEditorSession();
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const { startTap, addTap } = useTapTempo((bpm, seriesId) => applyBpm(editor, bpm, seriesId));

  function handleTap() {
    bpmFieldRef.current?.submitText();
    addTap();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.tempo}>
        <BpmField ref={bpmFieldRef} />
        <Touchable
          aria-label="Tap tempo"
          isDisabled={isTakeActive}
          onPressIn={startTap}
          onPress={() => runAction(handleTap)}
          style={styles.tapTouchArea}
        >
          <View style={styles.tapButton}>
            <Text weight="semibold" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
              Tap
            </Text>
          </View>
        </Touchable>
      </View>
      <ProjectToggle field="metronomeOn" icon={Metronome} label="Metronome" caption="Click" />
      <ProjectToggle field="countInOn" icon={Timer} label="Count-in" isDisabled={isTakeActive} />
      <ProjectToggle field="loopEnabled" icon={Repeat} label="Loop" isDisabled={isTakeActive} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 6, height: 48, marginHorizontal: 12, marginBottom: 12 },
  tempo: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  tapTouchArea: { width: '34%', minWidth: MIN_TOUCH_SIZE, padding: TAP_PADDING },
  tapButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - TAP_PADDING,
    backgroundColor: colors.surfaceRaised,
  },
}));
