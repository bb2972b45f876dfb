import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { IconComponent } from '../../components/types';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const COLORS_BY_TONE = {
  neutral: { icon: 'textMuted', fill: 'background' },
  warning: { icon: 'accentText', fill: 'accentTint' },
  error: { icon: 'record', fill: 'recordTint' },
} as const;

interface NoticeProps {
  icon: IconComponent;
  tone: keyof typeof COLORS_BY_TONE;
  title: string;
  message: string;
}

/** A screen reader announces it when it appears. */
export function Notice({ icon: Icon, tone, title, message }: NoticeProps) {
  const { colors } = useTheme();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View accessible style={[styles.card, { backgroundColor: colors[COLORS_BY_TONE[tone].fill] }]}>
      <Icon size={22} color={colors[COLORS_BY_TONE[tone].icon]} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color={tone === 'neutral' ? 'textMuted' : 'text'}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: radii.control },
  texts: { flex: 1 },
});
