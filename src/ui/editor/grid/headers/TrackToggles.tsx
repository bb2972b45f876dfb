import { View } from 'react-native';
import type { Track } from '../../../../domain/types';
import { armTrack } from '../../../../engine/editor/selectionCommands';
import { toggleTrackFlag } from '../../../../engine/editor/trackCommands';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../controls/Touchable';
import { runAction } from '../../../messages/runAction';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii } from '../../../theme/metrics';
import { useEditorSession, useEditorState } from '../../session/useEditorSession';
import { usePressGuard } from '../gestures/usePressGuard';

const BUTTON_BY_FLAG = {
  muted: { verb: 'Mute', caption: 'M', activeColor: 'background' },
  solo: { verb: 'Solo', caption: 'S', activeColor: 'onAccent' },
} as const;

interface TrackToggleProps {
  track: Track;
  /** Not called during a take. */
  onLongPress: () => void;
}

export function ArmButton({ track, onLongPress }: TrackToggleProps) {
  const styles = useStyles();
  const guardPress = usePressGuard();
  const { editor } = useEditorSession();
  const isArmed = useEditorState((state) => state.armedTrackId === track.id);
  const isTakeActive = useEditorState((state) => state.isTakeActive);

  return (
    <Touchable
      aria-label={`Arm ${track.name}`}
      role="radio"
      aria-checked={isArmed}
      isDisabled={isTakeActive && !isArmed}
      onPress={() => guardPress(() => armTrack(editor, track.id))}
      onLongPress={isTakeActive ? undefined : onLongPress}
      style={styles.touchArea}
    >
      <View style={[styles.shape, isArmed && styles.armed]}>
        <View style={[styles.dot, isArmed && styles.armedDot]} />
      </View>
    </Touchable>
  );
}

export function FlagButton({
  track,
  flag,
  onLongPress,
}: TrackToggleProps & { flag: keyof typeof BUTTON_BY_FLAG }) {
  const styles = useStyles();
  const guardPress = usePressGuard();
  const { editor } = useEditorSession();
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const { verb, caption, activeColor } = BUTTON_BY_FLAG[flag];
  const isOn = track[flag];
  const toggleFlag = () => runAction(() => toggleTrackFlag(editor, track.id, flag));

  return (
    <Touchable
      aria-label={`${verb} ${track.name}`}
      role="switch"
      aria-checked={isOn}
      onPress={() => guardPress(toggleFlag)}
      onLongPress={isTakeActive ? undefined : onLongPress}
      style={styles.touchArea}
    >
      <View style={[styles.shape, isOn && styles[flag]]}>
        <Text variant="caption" weight="semibold" color={isOn ? activeColor : 'textMuted'}>
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchArea: { width: 40, height: MIN_TOUCH_SIZE, paddingHorizontal: 2, paddingVertical: 6 },
  shape: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.clip,
    backgroundColor: colors.surfaceRaised,
  },
  armed: { backgroundColor: colors.record },
  muted: { backgroundColor: colors.text },
  solo: { backgroundColor: colors.accent },
  dot: {
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.textMuted,
  },
  armedDot: { borderColor: colors.thumb, backgroundColor: colors.thumb },
}));
