import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android the iOS calls would buzz the motor, even with the phone's touch feedback switched off.
const HAPTICS = {
  tick: { android: AndroidHaptics.Clock_Tick, ios: selectionAsync },
  tap: { android: AndroidHaptics.Virtual_Key, ios: () => impactAsync(ImpactFeedbackStyle.Light) },
  thud: { android: AndroidHaptics.Long_Press, ios: () => impactAsync(ImpactFeedbackStyle.Heavy) },
};

export function playHaptic(name: keyof typeof HAPTICS): void {
  const { android, ios } = HAPTICS[name];
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(android) : ios());
}
