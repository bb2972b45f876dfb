import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { MAX_BPM, MIN_BPM } from '../../../domain/limits';
import { FieldError } from '../../controls/FieldError';
import { PlayButton } from '../../controls/PlayButton';
import { BpmInput } from './BpmInput';
import { TempoButton } from './TempoButton';
import { useTapTempo } from './useTapTempo';
import type { TempoDraft } from './useTempoDraft';

export const CONTROLS_HEIGHT = 52;
/** Shorter text may be the start of a valid tempo, and longer text needs a smaller font. */
const WHOLE_BPM_LENGTH = 3;
const SCALE_OPTIONS = [
  { factor: 0.5, caption: '½×', hint: 'Halves the tempo' },
  { factor: 2, caption: '2×', hint: 'Doubles the tempo' },
];

interface TempoControlsProps {
  tempoDraft: TempoDraft;
  isPlaying: boolean;
  onPlayPress: () => void;
}

export function TempoControls({ tempoDraft, isPlaying, onPlayPress }: TempoControlsProps) {
  const { tempo, exactBpm, bpmText, bpmError, setBpm, setBpmText } = tempoDraft;
  const inputRef = useRef<TextInput>(null);
  const [isTyping, setIsTyping] = useState(false);
  const { startTap, addTap } = useTapTempo(setBpm);
  const isTextIncomplete = isTyping && bpmText.length < WHOLE_BPM_LENGTH;

  function handleTextChange(text: string) {
    setIsTyping(true);
    setBpmText(text);
  }

  return (
    <View>
      <View style={styles.row}>
        <PlayButton
          subject={tempo ? 'take with click' : 'take'}
          size={CONTROLS_HEIGHT}
          isPlaying={isPlaying}
          onPress={onPlayPress}
        />
        <BpmInput
          inputRef={inputRef}
          label="Tempo"
          text={bpmText}
          fontSize={bpmText.length > WHOLE_BPM_LENGTH ? 24 : 34}
          onChangeText={handleTextChange}
          onEditEnd={() => setIsTyping(false)}
        />
        {SCALE_OPTIONS.map(({ factor, caption, hint }) => {
          const scaledBpm = (exactBpm ?? 0) * factor;
          return (
            <TempoButton
              key={caption}
              caption={caption}
              hint={hint}
              isDisabled={scaledBpm < MIN_BPM || scaledBpm > MAX_BPM}
              onPress={() => setBpm(scaledBpm)}
            />
          );
        })}
        <TempoButton
          caption="Tap"
          label="Tap tempo"
          isSuggested={bpmText === ''}
          onPressIn={startTap}
          onPress={addTap}
        />
      </View>
      <FieldError message={isTextIncomplete ? null : bpmError} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
