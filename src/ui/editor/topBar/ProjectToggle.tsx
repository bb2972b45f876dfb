import { Text } from '../../components/Text';
import type { IconComponent } from '../../components/types';
import { Touchable } from '../../controls/Touchable';
import { runAction } from '../../messages/runAction';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useEditorSession, useEditorState } from '../session/useEditorSession';

/** At this scale the captions still leave room for a five-character BPM at 360 points. */
export const MAX_CAPTION_SCALE = 1.15;

interface ProjectToggleProps {
  field: 'metronomeOn' | 'countInOn' | 'loopEnabled';
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  caption?: string;
  isDisabled?: boolean;
}

export function ProjectToggle({
  field,
  icon: Icon,
  label,
  caption = label,
  isDisabled,
}: ProjectToggleProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { editor } = useEditorSession();
  const isOn = useEditorState((state) => state.document.project[field]);
  const color = isOn ? 'accentText' : 'textMuted';

  function toggleField() {
    editor.applyEdit(({ project }) => {
      project[field] = !project[field];
    });
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      isDisabled={isDisabled}
      isDimmedWhenDisabled={!isOn}
      onPress={() => runAction(toggleField)}
      style={[styles.toggle, isOn && styles.checked]}
    >
      <Icon size={21} color={colors[color]} />
      <Text
        variant="tiny"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toggle: {
    minWidth: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 3,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.accentTint },
}));
