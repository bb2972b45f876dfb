import { memo } from 'react';
import { View } from 'react-native';
import { setTrackVolume } from '../../../../domain/edits/trackEdits';
import { MAX_GAIN } from '../../../../domain/limits';
import type { Track } from '../../../../domain/types';
import { Slider } from '../../../components/Slider';
import { runAction } from '../../../messages/runAction';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { trackColors } from '../../../theme/theme';
import { useEditorSession } from '../../useEditorSession';
import { useHaptics } from '../../useHaptics';
import type { TrackOverlay } from './TrackOverlays';
import { TrackTitle } from './TrackTitle';
import { ArmButton, FlagButton } from './TrackToggles';

interface TrackHeaderProps {
  track: Track;
  isCollapsed: boolean;
  width: number;
  height: number;
  onOpenOverlay: (overlay: TrackOverlay) => void;
}

export const TrackHeader = memo(function TrackHeader({
  track,
  isCollapsed,
  width,
  height,
  onOpenOverlay,
}: TrackHeaderProps) {
  const styles = useStyles();
  const { editor } = useEditorSession();
  const playHapticEffect = useHaptics();

  function openMenu() {
    playHapticEffect('lift');
    onOpenOverlay({ kind: 'menu', track });
  }

  function previewVolume(volume: number) {
    editor.previewEdit((draft) => setTrackVolume(draft, track.id, volume));
  }

  function commitVolume(volume: number) {
    runAction(() => editor.applyEdit((draft) => setTrackVolume(draft, track.id, volume)));
  }

  return (
    <View style={[styles.header, { top: track.order * height, width, height }]}>
      <TrackTitle track={track} isCollapsed={isCollapsed} onOpenMenu={openMenu} />
      <View style={styles.toggles}>
        <ArmButton track={track} onLongPress={openMenu} />
        {!isCollapsed && <FlagButton track={track} flag="muted" />}
        {!isCollapsed && <FlagButton track={track} flag="solo" />}
      </View>
      {!isCollapsed && (
        <Slider
          label={`${track.name} volume`}
          value={track.volume}
          maximumValue={MAX_GAIN}
          trackColor={trackColors[track.colorIndex]}
          onValueChange={previewVolume}
          onValueCommit={commitVolume}
          style={styles.slider}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.surface,
  },
  toggles: { flexDirection: 'row', alignSelf: 'center' },
  slider: { marginTop: -6, marginBottom: -4, marginHorizontal: 10 },
}));
