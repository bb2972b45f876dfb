import { useState, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_FONT_SCALE, typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  /** The accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame or visible label. */
export function TextInput({
  label,
  value,
  selectTextOnFocus,
  onChangeText,
  onBlur,
  style,
  ...inputProps
}: TextInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();

  // In an overlay, `value` arrives one commit after the keystroke. Without a local copy, the native
  // input would be reset to the previous text in between, which moves the cursor.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  // Android applies `selectTextOnFocus` again at the first layout of a focused input. In an input
  // that is as wide as its text, the second keystroke would then replace the first.
  const [hasTyped, setHasTyped] = useState(false);

  return (
    <NativeTextInput
      aria-label={label}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      selectionHandleColor={colors.accentText}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      value={text}
      selectTextOnFocus={selectTextOnFocus && !hasTyped}
      onChangeText={(nextText) => {
        setText(nextText);
        setHasTyped(true);
        onChangeText(nextText);
      }}
      onBlur={(event) => {
        setHasTyped(false);
        onBlur?.(event);
      }}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
  },
}));
