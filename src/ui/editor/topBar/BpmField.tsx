import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Pressable, View, type TextInput as NativeTextInput } from 'react-native';
import { parseBpm } from '../../../domain/tempo';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { runAction } from '../../messages/runAction';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { fontFamilies } from '../../theme/typography';
import { useEditorSession, useEditorState } from '../useEditorSession';
import { useSaveOnLeave } from '../useSaveOnLeave';
import { applyBpm } from './applyBpm';

const DIGIT_WIDTH = 15;
const SEPARATOR_WIDTH = 7;
const CURSOR_WIDTH = 2;

export interface BpmFieldHandle {
  /** Applies the typed text, if any, and ends the editing. Throws when the text is refused. */
  submitText(): void;
}

function getInputWidth(text: string): number {
  const digitCount = text.replace(/[.,]/g, '').length;
  return digitCount * DIGIT_WIDTH + (text.length - digitCount) * SEPARATOR_WIDTH + CURSOR_WIDTH;
}

export function BpmField({ ref }: { ref: Ref<BpmFieldHandle> }) {
  const styles = useStyles();
  const { editor } = useEditorSession();
  const bpm = useEditorState((state) => state.document.project.bpm);
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  /** Null while the field shows the project's tempo. */
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? String(bpm);

  function applyTypedText() {
    if (typedText === null) return;
    setTypedText(null);
    applyBpm(editor, parseBpm(typedText));
  }

  function handleBlur() {
    setIsFocused(false);
    runAction(applyTypedText);
  }

  useSaveOnLeave(applyTypedText);
  useImperativeHandle(ref, () => ({
    submitText() {
      // The blur event arrives asynchronously, too late for the caller.
      inputRef.current?.blur();
      applyTypedText();
    },
  }));

  return (
    <Pressable
      accessible={false}
      disabled={isTakeActive}
      onPress={() => inputRef.current?.focus()}
      style={styles.field}
    >
      <TextInput
        ref={inputRef}
        label="BPM"
        value={text}
        onChangeText={setTypedText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        onSubmitEditing={() => runAction(applyTypedText)}
        editable={!isTakeActive}
        keyboardType="decimal-pad"
        // The decimal pad of iOS has no return key. This adds a Done button above it.
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        allowFontScaling={false}
        style={[styles.input, isFocused && styles.focusedInput, { width: getInputWidth(text) }]}
      />
      <View aria-hidden style={styles.unit}>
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
    fontSize: 24,
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.8,
  },
  focusedInput: { color: colors.accentText },
  unit: { marginLeft: 3, marginTop: 6 },
}));
