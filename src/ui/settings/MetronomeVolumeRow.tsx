import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { createClickSound } from '../../engine/playback/clickSound';
import { Row } from '../components/Row';
import { Slider } from '../controls/Slider';
import { useEngine } from '../hooks/useEngine';
import { runAction } from '../messages/runAction';

export function MetronomeVolumeRow() {
  const { settings, audition } = useEngine();
  const volume = useStore(settings.store, (state) => state.metronomeVolume);

  async function saveAndPlayVolume(metronomeVolume: number) {
    settings.updateSettings({ metronomeVolume });
    await audition.playSound('metronomeVolume', createClickSound(metronomeVolume));
  }

  return (
    <Row title="Metronome volume">
      <Slider
        label="Metronome volume"
        value={volume}
        onValueCommit={(nextVolume) => runAction(() => saveAndPlayVolume(nextVolume))}
        style={styles.slider}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, marginLeft: 6 } });
