import { useState, type RefObject } from 'react';
import { Pressable, View, type TextInput as NativeTextInput } from 'react-native';
import { Text } from '../../components/Text';
import { TextInput } from '../../controls/TextInput';
import { useBlurOnKeyboardHide } from '../../keyboard/useBlurOnKeyboardHide';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { fontFamilies } from '../../theme/typography';

const DIGIT_WIDTH_EM = 0.625;
const SEPARATOR_WIDTH_EM = 0.3;
const CURSOR_WIDTH = 2;
const PLACEHOLDER = '––';

interface BpmInputProps {
  inputRef: RefObject<NativeTextInput | null>;
  /** The accessibility label. */
  label: string;
  text: string;
  fontSize: number;
  onChangeText: (text: string) => void;
  /** Called on submit and on blur. */
  onEditEnd: () => void;
  isDisabled?: boolean;
}

function getInputWidth(text: string, fontSize: number): number {
  const digitCount = text.replace(/[.,]/g, '').length;
  const widthEm = digitCount * DIGIT_WIDTH_EM + (text.length - digitCount) * SEPARATOR_WIDTH_EM;
  return widthEm * fontSize + CURSOR_WIDTH;
}

/** A large number that is typed in place, followed by its unit. */
export function BpmInput({
  inputRef,
  label,
  text,
  fontSize,
  onChangeText,
  onEditEnd,
  isDisabled = false,
}: BpmInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useBlurOnKeyboardHide(inputRef);

  function handleBlur() {
    setIsFocused(false);
    onEditEnd();
  }

  return (
    <Pressable
      accessible={false}
      disabled={isDisabled}
      onPress={() => inputRef.current?.focus()}
      style={styles.field}
    >
      <TextInput
        ref={inputRef}
        label={label}
        value={text}
        placeholder={PLACEHOLDER}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        onSubmitEditing={onEditEnd}
        editable={!isDisabled}
        keyboardType="decimal-pad"
        // The decimal pad of iOS has no return key. This adds a Done button above it.
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        allowFontScaling={false}
        style={[
          styles.input,
          isFocused && styles.focusedInput,
          { fontSize, width: getInputWidth(text || PLACEHOLDER, fontSize) },
        ]}
      />
      <View aria-hidden style={{ marginLeft: 3, marginTop: fontSize / 2 - 5 }}>
        <Text variant="caption" weight="medium" color="textMuted" allowFontScaling={false}>
          BPM
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
  },
  input: {
    flexShrink: 1,
    height: MIN_TOUCH_SIZE,
    fontFamily: fontFamilies.bold,
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.8,
  },
  focusedInput: { color: colors.accentText },
}));
