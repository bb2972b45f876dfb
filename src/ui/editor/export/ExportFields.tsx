import { StyleSheet, View } from 'react-native';
import { FILE_TYPE_BY_FORMAT, type ExportOptions } from '../../../engine/export/exportOptions';
import { Text } from '../../components/Text';
import { FieldLabel } from '../../controls/FieldLabel';
import { SegmentedControl } from '../../controls/SegmentedControl';
import { TextField } from '../../controls/TextField';

const FORMAT_OPTIONS = [
  { value: 'mix', label: 'Mix' },
  { value: 'stems', label: 'Stems' },
  { value: 'dawProject', label: 'DAW project' },
] as const;

const BIT_DEPTH_OPTIONS = [
  { value: 16, label: '16-bit' },
  { value: 24, label: '24-bit' },
] as const;

interface ExportFieldsProps {
  options: ExportOptions;
  hasClips: boolean;
  isDisabled: boolean;
  onChange: (changes: Partial<ExportOptions>) => void;
}

export function ExportFields({ options, hasClips, isDisabled, onChange }: ExportFieldsProps) {
  return (
    <>
      <TextField
        label="File name"
        value={options.fileName}
        suffix={FILE_TYPE_BY_FORMAT[options.format].extension}
        autoCorrect={false}
        isDisabled={isDisabled}
        onChangeText={(fileName) => onChange({ fileName })}
      />
      <SegmentedControl
        label="Export as"
        options={FORMAT_OPTIONS}
        value={options.format}
        isDisabled={isDisabled}
        onValueChange={(format) => onChange({ format })}
      />
      {options.format === 'dawProject' ? (
        <View style={styles.description}>
          <FieldLabel>For Bitwig, Cubase and Studio One</FieldLabel>
          <Text>Every track and clip at its bar, with your tempo, levels and notes.</Text>
        </View>
      ) : (
        <SegmentedControl<ExportOptions['range']>
          label="Range"
          options={[
            { value: 'wholeSong', label: 'Whole song' },
            { value: 'loop', label: 'Loop' },
            { value: 'toLastClip', label: 'To last clip', isDisabled: !hasClips },
          ]}
          value={options.range}
          isDisabled={isDisabled}
          onValueChange={(range) => onChange({ range })}
        />
      )}
      <SegmentedControl
        label="Bit depth"
        options={BIT_DEPTH_OPTIONS}
        value={options.bitDepth}
        isDisabled={isDisabled}
        onValueChange={(bitDepth) => onChange({ bitDepth })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // As high as the Range control, so that changing the format moves nothing under the finger.
  description: { minHeight: 72 },
});
