import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import {
  Platform,
  useWindowDimensions,
  View,
  type KeyboardTypeOptions,
  type TextInput as NativeTextInput,
} from 'react-native';
import { Text } from '../components/Text';
import { useBlurOnKeyboardHide } from '../keyboard/useBlurOnKeyboardHide';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { fontFamilies, MAX_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

/** The advance of a tabular digit at font scale 1. */
const DIGIT_WIDTH = 11.5;
/** The input reaches this far under its unit, so that one digit has a full touch area. */
const UNIT_OVERLAP = 24;

const KEYBOARD_TYPE_BY_KEYPAD = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // The numeric keypads of iOS have no minus key.
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} satisfies Record<string, KeyboardTypeOptions>;

interface StepperProps {
  /** The input's accessibility label. The buttons are "Decrease {label}" and "Increase {label}". */
  label: string;
  /** The value as typed. The caller parses it, so that a form can save while the input has focus. */
  text: string;
  onChangeText: (text: string) => void;
  onStep: (direction: -1 | 1) => void;
  /** Called when typing ends, also by the return key. */
  onBlur?: () => void;
  unit?: string;
  keypad?: keyof typeof KEYBOARD_TYPE_BY_KEYPAD;
  canDecrease?: boolean;
  canIncrease?: boolean;
}

export function Stepper({
  label,
  text,
  onChangeText,
  onStep,
  onBlur,
  unit,
  keypad = 'integer',
  canDecrease = true,
  canIncrease = true,
}: StepperProps) {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const hasUnit = unit !== undefined;
  const inputRef = useRef<NativeTextInput>(null);
  useBlurOnKeyboardHide(inputRef);

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        iconSize={18}
        label={`Decrease ${label}`}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <TextInput
        ref={inputRef}
        label={label}
        value={text}
        onChangeText={onChangeText}
        onBlur={() => onBlur?.()}
        keyboardType={KEYBOARD_TYPE_BY_KEYPAD[keypad]}
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        maxLength={6}
        style={[
          styles.input,
          hasUnit && styles.inputBeforeUnit,
          {
            width: Math.ceil(text.length * DIGIT_WIDTH * fontScale) + (hasUnit ? UNIT_OVERLAP : 0),
          },
        ]}
      />
      {hasUnit && (
        <Text variant="rowTitle" style={styles.unit}>
          {unit}
        </Text>
      )}
      <IconButton
        icon={Plus}
        iconSize={18}
        label={`Increase ${label}`}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  input: {
    minWidth: 50,
    height: MIN_TOUCH_SIZE,
    textAlign: 'center',
    fontFamily: fontFamilies.semibold,
    fontVariant: ['tabular-nums'],
  },
  inputBeforeUnit: {
    minWidth: MIN_TOUCH_SIZE,
    marginRight: -UNIT_OVERLAP,
    paddingRight: UNIT_OVERLAP,
    textAlign: 'right',
  },
  unit: { marginLeft: 4, pointerEvents: 'none' },
}));
