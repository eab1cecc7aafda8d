import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from './Haptics';

export const nativeHaptics: Haptics = {
  playTap: () => HapticFeedback.trigger('impactLight'),
  playSuccess: () => HapticFeedback.trigger('notificationSuccess'),
};
