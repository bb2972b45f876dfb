import { useIsFocused } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Text } from '../components/Text';
import { IconButton } from '../controls/IconButton';
import { TextInput } from '../controls/TextInput';
import { useBackPress } from '../hooks/useBackPress';
import { runAction } from '../messages/runAction';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/metrics';
import { ACTION_BAR_INSET } from './actions/ActionBar';
import { useHasActionBar } from './actions/useHasActionBar';
import { useEditorSession, useEditorState } from './session/useEditorSession';
import { useSaveOnLeave } from './session/useSaveOnLeave';

const SAVE_DEBOUNCE_MS = 300;
const SCREEN_HEIGHT_RATIO = 0.345;

interface NotesPanelProps {
  /** True while the keyboard is open for the notes, which hides the action bar. */
  isTyping: boolean;
  onFocusChange: (isFocused: boolean) => void;
  onClose: () => void;
}

/** Not modal: the grid and the transport stay usable. The keyboard shrinks the grid first. */
export function NotesPanel({ isTyping, onFocusChange, onClose }: NotesPanelProps) {
  const styles = useStyles();
  const height = useSafeAreaFrame().height * SCREEN_HEIGHT_RATIO;
  const isScreenFocused = useIsFocused();
  const paddingBottom = useHasActionBar() && !isTyping ? ACTION_BAR_INSET : 0;
  const { editor } = useEditorSession();
  const savedText = useEditorState((state) => state.document.project.notes);
  const [text, setText] = useState(savedText);

  function saveText() {
    if (text === savedText) return;
    editor.applyEdit(({ project }) => {
      project.notes = text;
    });
  }

  /** A failed save throws, so the panel stays open with its text. */
  function closePanel() {
    saveText();
    onClose();
  }

  function handleBlur() {
    onFocusChange(false);
    runAction(saveText);
  }

  useSaveOnLeave(saveText);
  useBackPress(() => runAction(closePanel), isScreenFocused);
  const handleDebounceTimeout = useEffectEvent(() => runAction(saveText));
  useEffect(() => {
    const timeoutId = setTimeout(() => handleDebounceTimeout(), SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  return (
    <View style={[styles.panel, { height, paddingBottom }]}>
      <View style={styles.header}>
        <Text role="heading" variant="sheetTitle">
          Notes
        </Text>
        <IconButton
          icon={ChevronDown}
          label="Close notes"
          color="textMuted"
          onPress={() => runAction(closePanel)}
        />
      </View>
      <TextInput
        label="Notes"
        placeholder="Write lyrics, chords or ideas"
        multiline
        autoFocus={savedText === ''}
        // Autocorrection would rewrite chord names.
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onFocus={() => onFocusChange(true)}
        onBlur={handleBlur}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 10,
    paddingLeft: 20,
    paddingRight: 10,
  },
  input: {
    flex: 1,
    marginBottom: 8,
    paddingHorizontal: 20,
    fontSize: 19,
    lineHeight: 29,
    textAlignVertical: 'top',
  },
}));
