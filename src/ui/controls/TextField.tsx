import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/metrics';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'editable' | 'onFocus' | 'onBlur'> {
  suffix?: string;
  error?: string | null;
  isDisabled?: boolean;
}

export function TextField({ suffix, error, isDisabled = false, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <FieldLabel>{inputProps.label}</FieldLabel>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          returnKeyType="done"
          {...inputProps}
          editable={!isDisabled}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {suffix !== undefined && (
          <Text variant="bodyLarge" color="textMuted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.record },
  input: { flex: 1, height: 46, paddingHorizontal: 13 },
  suffix: { paddingRight: 13 },
}));
