import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { addArmedTrack } from '../../../../engine/editor/trackCommands';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../controls/Touchable';
import { runAction } from '../../../messages/runAction';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { useEditorSession, useEditorState } from '../../session/useEditorSession';
import { ADD_TRACK_ROW_HEIGHT } from '../geometry/gridLayout';

export const AddTrackButton = memo(function AddTrackButton() {
  const { colors } = useTheme();
  const styles = useStyles();
  const { editor } = useEditorSession();
  const isTakeActive = useEditorState((state) => state.isTakeActive);

  return (
    <Touchable
      aria-label="Add track"
      isDisabled={isTakeActive}
      onPress={() => runAction(() => addArmedTrack(editor))}
      style={styles.button}
    >
      <Plus size={18} color={colors.text} />
      <Text weight="semibold">Track</Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    margin: (ADD_TRACK_ROW_HEIGHT - MIN_TOUCH_SIZE) / 2,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
