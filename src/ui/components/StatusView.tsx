import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type Text as NativeText } from 'react-native';
import { useDoubleTapGuard } from '../doubleTap/useDoubleTapGuard';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';
import type { IconComponent } from './types';

const COLORS_BY_TONE = {
  neutral: { icon: 'textMuted', tile: 'surfaceRaised' },
  accent: { icon: 'accentText', tile: 'accentTint' },
  success: { icon: 'success', tile: 'successTint' },
  error: { icon: 'record', tile: 'recordTint' },
} as const;

interface StatusViewProps extends PropsWithChildren {
  icon?: IconComponent;
  tone?: keyof typeof COLORS_BY_TONE;
  /** Drawn above the title: a large number, or an illustration instead of `icon`. */
  figure?: ReactNode;
  title: string;
  titleRef?: Ref<NativeText>;
  message: string;
  /** Buttons, stacked at the bottom. */
  actions?: ReactNode;
}

/** An empty, failed or finished state that fills its parent. `children` follow the message. */
export function StatusView({
  icon: Icon,
  tone = 'neutral',
  figure,
  title,
  titleRef,
  message,
  actions,
  children,
}: StatusViewProps) {
  const { colors } = useTheme();
  const guardProps = useDoubleTapGuard();
  return (
    <View style={styles.container}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {Icon && (
          <View style={[styles.tile, { backgroundColor: colors[COLORS_BY_TONE[tone].tile] }]}>
            <Icon size={48} color={colors[COLORS_BY_TONE[tone].icon]} />
          </View>
        )}
        {figure}
        <Text ref={titleRef} role="heading" variant="headline" isCentered>
          {title}
        </Text>
        <Text variant="bodyLarge" color="textMuted" isCentered>
          {message}
        </Text>
        {children}
      </ScrollView>
      <View {...guardProps} style={styles.actions}>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 24 },
  tile: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 16,
    borderRadius: 32,
  },
  actions: { gap: 4, paddingHorizontal: 20 },
});
