import { StyleSheet, View } from 'react-native';
import { MAX_BAR_COUNT, MAX_BEATS_PER_BAR, MIN_BEATS_PER_BAR } from '../../../domain/limits';
import { getSecondsPerBar } from '../../../domain/timing';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Button } from '../../controls/Button';
import { ButtonRow } from '../../controls/ButtonRow';
import { FieldError } from '../../controls/FieldError';
import { SegmentedControl } from '../../controls/SegmentedControl';
import { Stepper } from '../../controls/Stepper';
import { TextField } from '../../controls/TextField';
import { formatBpm } from '../../format/formatBpm';
import { formatClockTime } from '../../format/formatClockTime';
import { formatSampleRate } from '../../format/formatSampleRate';
import { Sheet } from '../../overlays/Sheet';
import { useOverlay } from '../../overlays/useOverlay';
import { useEditorState } from '../session/useEditorSession';
import { useProjectSettingsForm } from './useProjectSettingsForm';

const TIME_SIGNATURE_OPTIONS = Array.from(
  { length: MAX_BEATS_PER_BAR - MIN_BEATS_PER_BAR + 1 },
  (_, index) => ({ value: MIN_BEATS_PER_BAR + index, label: `${MIN_BEATS_PER_BAR + index}/4` }),
);

export function ProjectSettingsSheet({ onClose }: { onClose: () => void }) {
  const overlay = useOverlay(onClose);
  const { bpm, sampleRate } = useEditorState((state) => state.document.project);
  const { values, errors, barCount, hasChanges, changeValues, saveValues } = useProjectSettingsForm(
    overlay.close,
  );
  const durationSeconds = barCount * getSecondsPerBar({ bpm, beatsPerBar: values.beatsPerBar });

  const footer = (
    <>
      <FieldError message={errors.form} />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={overlay.close} />
        <Button label="Save" onPress={saveValues} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet overlay={overlay} title="Project settings" footer={footer} isDismissible={!hasChanges}>
      <TextField
        label="Name"
        value={values.name}
        error={errors.name}
        onChangeText={(name) => changeValues({ name })}
      />
      <SegmentedControl
        label="Time signature"
        options={TIME_SIGNATURE_OPTIONS}
        value={values.beatsPerBar}
        onValueChange={(beatsPerBar) => changeValues({ beatsPerBar })}
      />
      <View>
        <Row
          title="Bars"
          subtitle={`${formatClockTime(Math.round(durationSeconds))} at ${formatBpm(bpm)}`}
          error={errors.barCount}
        >
          <Stepper
            label="Bars"
            text={values.barCountText}
            canDecrease={barCount > 1}
            canIncrease={barCount < MAX_BAR_COUNT}
            onChangeText={(barCountText) => changeValues({ barCountText })}
            onStep={(direction) => changeValues({ barCountText: String(barCount + direction) })}
          />
        </Row>
        <Row title="Sample rate" subtitle="Set when the project was made">
          <Text variant="bodyLarge" color="textMuted" style={styles.value}>
            {formatSampleRate(sampleRate)}
          </Text>
        </Row>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 0 } });
