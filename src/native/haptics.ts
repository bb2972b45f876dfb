import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, Haptics } from '../services/system';

type EffectPlayers = Record<HapticEffect, () => Promise<void>>;

const IOS_PLAYERS: EffectPlayers = {
  lift: () => impactAsync(ImpactFeedbackStyle.Medium),
  snap: () => selectionAsync(),
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
};

/** These exist at every API level, follow the system's setting and need no VIBRATE permission. */
const ANDROID_PLAYERS: EffectPlayers = {
  lift: () => performAndroidHapticsAsync(AndroidHaptics.Long_Press),
  snap: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  tap: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
};

export function createHaptics(): Haptics {
  const players = Platform.OS === 'android' ? ANDROID_PLAYERS : IOS_PLAYERS;
  return { playEffect: (effect) => void players[effect]() };
}
