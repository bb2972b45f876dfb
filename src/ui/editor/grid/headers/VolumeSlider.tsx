import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { setTrackVolume } from '../../../../domain/edits/trackEdits';
import { MAX_GAIN } from '../../../../domain/limits';
import { Slider } from '../../../components/Slider';
import { runAction } from '../../../messages/runAction';
import { trackColors } from '../../../theme/theme';
import { useEditorSession } from '../../useEditorSession';

/** Not the whole track, so that mute, solo and reordering skip the slider, which is slow to render. */
interface VolumeSliderProps {
  trackId: string;
  trackName: string;
  colorIndex: number;
  volume: number;
}

export const VolumeSlider = memo(function VolumeSlider(props: VolumeSliderProps) {
  const { trackId } = props;
  const { editor } = useEditorSession();

  function previewVolume(volume: number) {
    editor.previewEdit((draft) => setTrackVolume(draft, trackId, volume));
  }

  function commitVolume(volume: number) {
    runAction(() => editor.applyEdit((draft) => setTrackVolume(draft, trackId, volume)));
  }

  return (
    <Slider
      label={`${props.trackName} volume`}
      value={props.volume}
      maximumValue={MAX_GAIN}
      trackColor={trackColors[props.colorIndex]}
      onValueChange={previewVolume}
      onValueCommit={commitVolume}
      style={styles.slider}
    />
  );
});

const styles = StyleSheet.create({
  slider: { marginTop: -6, marginBottom: -4, marginHorizontal: 10 },
});
