import SkipBack from 'lucide-react-native/icons/skip-back';
import { Keyboard, View } from 'react-native';
import { IconButton } from '../../controls/IconButton';
import { PlayButton } from '../../controls/PlayButton';
import { useBottomInset } from '../../keyboard/useBottomInset';
import { runAction } from '../../messages/runAction';
import { useRootNavigation } from '../../navigation/routes';
import { useMicrophoneAccess } from '../../permission/useMicrophoneAccess';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useToastInset } from '../../toast/useToastInset';
import { useEditorSession, useEditorState, useTransportState } from '../session/useEditorSession';
import { PositionDisplay } from './PositionDisplay';
import { RecordBlocker } from './RecordBlocker';
import { RECORD_BUTTON_SIZE, RecordButton } from './RecordButton';
import { RecordStatus } from './RecordStatus';
import { ReplacementHint } from './ReplacementHint';

const TOP_PADDING = 16;
const MIN_BOTTOM_PADDING = 12;
const BORDER_WIDTH = 1;

/** `onBeforeStart` runs before Play and Record. If it throws, the transport does not start. */
export function TransportBar({ onBeforeStart }: { onBeforeStart: () => void }) {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const requestMicrophoneAccess = useMicrophoneAccess();
  const { transport } = useEditorSession();
  const status = useTransportState((state) => state.status);
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const isRunning = status !== 'stopped';

  const paddingBottom = Math.max(useBottomInset(), MIN_BOTTOM_PADDING);
  useToastInset(BORDER_WIDTH + TOP_PADDING + RECORD_BUTTON_SIZE + paddingBottom);

  async function startPlayback() {
    onBeforeStart();
    await transport.startPlayback();
  }

  async function startRecording() {
    onBeforeStart();
    Keyboard.dismiss();
    const hasAccess = await requestMicrophoneAccess();
    if (hasAccess && navigation.isFocused()) await transport.startRecording();
  }

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.playbackControls}>
        <IconButton
          icon={SkipBack}
          label="Return to start"
          isIconSolid
          isDisabled={isTakeActive}
          onPress={() => runAction(() => transport.seekToBar(0))}
        />
        <PlayButton
          size={60}
          isPlaying={isRunning}
          onPress={() => runAction(isRunning ? transport.stopTransport : startPlayback)}
        />
      </View>
      {!isTakeActive && <ReplacementHint />}
      <View>
        <RecordButton
          isRecording={isTakeActive}
          isSaving={status === 'savingTake'}
          onPress={() => runAction(isTakeActive ? transport.stopTransport : startRecording)}
        />
        <RecordBlocker />
      </View>
      <View style={styles.displays}>
        <RecordStatus />
        <PositionDisplay />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: TOP_PADDING,
    paddingHorizontal: 16,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  playbackControls: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  displays: { flex: 1, flexDirection: 'row', gap: 4 },
}));
