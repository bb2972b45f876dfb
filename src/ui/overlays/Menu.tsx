import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAccessibilityFocus } from '../accessibility/useAccessibilityFocus';
import { Fade } from '../components/Fade';
import type { ActionItem } from '../components/types';
import { IconButton } from '../controls/IconButton';
import { Pressable } from '../controls/Pressable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/metrics';
import { MenuItems } from './MenuItems';
import { Overlay } from './Overlay';
import { useOverlay } from './useOverlay';

const SCREEN_MARGIN = 12;

interface PopupPosition {
  marginTop: number;
  marginRight: number;
}

interface MenuProps {
  /** The button's accessibility label. */
  label: string;
  /** An item's `onPress` runs after the menu has closed. */
  items: readonly ActionItem[];
}

/**
 * An ellipsis button and the menu that opens below it. Paper's own popup does not report when it
 * has closed, and passes Android's Back on to the navigator.
 */
export function Menu({ label, items }: MenuProps) {
  const frame = useSafeAreaFrame();
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [position, setPosition] = useState<PopupPosition>();

  function openMenu() {
    anchorRef.current?.measure((_left, _top, width, height, pageX, pageY) => {
      setPosition({
        marginTop: pageY + height - frame.y,
        marginRight: Math.max(frame.x + frame.width - (pageX + width), SCREEN_MARGIN),
      });
    });
    setIsOpen(true);
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      <IconButton icon={Ellipsis} label={label} onPress={openMenu} />
      {isOpen && <MenuPopup items={items} position={position} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

interface MenuPopupProps extends Pick<MenuProps, 'items'> {
  /** Undefined until the button has been measured. */
  position: PopupPosition | undefined;
  onClose: () => void;
}

function MenuPopup({ items, position, onClose }: MenuPopupProps) {
  const styles = useStyles();
  const overlay = useOverlay(onClose);
  const firstItemRef = useAccessibilityFocus<View>();

  return (
    <Overlay label="Menu" isClosing={overlay.isClosing} onDismiss={overlay.close}>
      <Pressable
        role="button"
        aria-label="Close menu"
        onPress={overlay.close}
        style={styles.backdrop}
      />
      <Fade
        isVisible={position !== undefined && !overlay.isClosing}
        style={[styles.popup, position]}
      >
        <ScrollView alwaysBounceVertical={false}>
          <MenuItems items={items} overlay={overlay} firstItemRef={firstItemRef} />
        </ScrollView>
      </Fade>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  // On Android, gestures pass through a view whose background is absent or fully transparent.
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.01)' },
  popup: {
    alignSelf: 'flex-end',
    flexShrink: 1,
    minWidth: 228,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: isDark ? colors.surfaceRaised : colors.surface,
    boxShadow: `0 8px 32px ${colors.shadow}`,
  },
}));
