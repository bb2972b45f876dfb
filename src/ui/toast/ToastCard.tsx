import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Text } from '../components/Text';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { useDoubleTapGuard } from '../doubleTap/useDoubleTapGuard';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { hideToast, type ToastOptions } from './showToast';

/** Its buttons keep their touch, which the library's swipe would take after 2 points of movement. */
export function ToastCard({ message, advice, actions = [], isPersistent, isError }: ToastOptions) {
  const { colors } = useTheme();
  const styles = useStyles();
  const guardProps = useDoubleTapGuard(message);

  return (
    <View {...guardProps} style={styles.card}>
      <View style={[styles.content, isPersistent && styles.wrappingContent]}>
        <View accessible role="alert" style={styles.message}>
          {isError && <CircleAlert size={20} color={colors.record} style={styles.icon} />}
          <View style={styles.messageText}>
            <Text>{message}</Text>
            {advice !== undefined && (
              <Text variant="caption" color="textMuted">
                {advice}
              </Text>
            )}
          </View>
        </View>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              cancelable={false}
              style={styles.action}
              onPress={() => {
                hideToast();
                onPress();
              }}
            >
              <Text weight="bold" color="accentText">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
      {isPersistent && (
        <IconButton
          icon={X}
          label="Dismiss"
          color="textMuted"
          iconSize={18}
          isCancelable={false}
          onPress={hideToast}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 12,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  // A persistent toast has a long message or two actions, which may need a line of their own.
  wrappingContent: { flexWrap: 'wrap' },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    padding: 8,
  },
  icon: { flexShrink: 0 },
  messageText: { flexShrink: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 8 },
  dismiss: { alignSelf: 'flex-start', marginHorizontal: -4 },
}));
