import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { setTrackVolume } from '../../../../domain/edits/trackEdits';
import { trackColors } from '../../../theme/theme';
import { GainSlider } from '../../GainSlider';

/** Not the whole track, so that mute, solo and reordering skip the slider, which is slow to render. */
interface VolumeSliderProps {
  trackId: string;
  trackName: string;
  colorIndex: number;
  volume: number;
}

export const VolumeSlider = memo(function VolumeSlider(props: VolumeSliderProps) {
  return (
    <GainSlider
      label={`${props.trackName} volume`}
      value={props.volume}
      trackColor={trackColors[props.colorIndex]}
      setGain={(draft, volume) => setTrackVolume(draft, props.trackId, volume)}
      style={styles.slider}
    />
  );
});

const styles = StyleSheet.create({
  slider: { marginTop: -6, marginBottom: -4, marginHorizontal: 10 },
});
