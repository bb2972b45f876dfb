import { memo } from 'react';
import { View } from 'react-native';
import type { Track } from '../../../../domain/types';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useHaptics } from '../../session/useHaptics';
import type { TrackOverlayRequest } from './TrackOverlay';
import { TrackTitle } from './TrackTitle';
import { ArmButton, FlagButton } from './TrackToggles';
import { VolumeSlider } from './VolumeSlider';

interface TrackHeaderProps {
  track: Track;
  isCollapsed: boolean;
  width: number;
  height: number;
  onOpenOverlay: (request: TrackOverlayRequest) => void;
}

export const TrackHeader = memo(function TrackHeader({
  track,
  isCollapsed,
  width,
  height,
  onOpenOverlay,
}: TrackHeaderProps) {
  const styles = useStyles();
  const playHapticEffect = useHaptics();

  function openMenu() {
    playHapticEffect('lift');
    onOpenOverlay({ kind: 'menu', track });
  }

  return (
    <View style={[styles.header, { top: track.order * height, width, height }]}>
      <TrackTitle track={track} isCollapsed={isCollapsed} onOpenMenu={openMenu} />
      <View style={styles.toggles}>
        <ArmButton track={track} onLongPress={openMenu} />
        {!isCollapsed && <FlagButton track={track} flag="muted" onLongPress={openMenu} />}
        {!isCollapsed && <FlagButton track={track} flag="solo" onLongPress={openMenu} />}
      </View>
      {!isCollapsed && (
        <VolumeSlider
          trackId={track.id}
          trackName={track.name}
          colorIndex={track.colorIndex}
          volume={track.volume}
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
}));
