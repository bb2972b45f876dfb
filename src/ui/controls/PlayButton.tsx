import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { IconButton } from './IconButton';

const ICON_SIZE_RATIO = 0.37;

interface PlayButtonProps {
  isPlaying: boolean;
  onPress: () => void;
  /** Completes the accessibility label, as in "Play Take 8" and "Stop Take 8". */
  subject?: string;
  size?: number;
  isDisabled?: boolean;
}

export function PlayButton({
  isPlaying,
  onPress,
  subject,
  size = MIN_TOUCH_SIZE,
  isDisabled,
}: PlayButtonProps) {
  const verb = isPlaying ? 'Stop' : 'Play';
  return (
    <IconButton
      variant="filled"
      icon={isPlaying ? Square : Play}
      label={subject ? `${verb} ${subject}` : verb}
      size={size}
      iconSize={Math.round(size * ICON_SIZE_RATIO)}
      isIconSolid
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
