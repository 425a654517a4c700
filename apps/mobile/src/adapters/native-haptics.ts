import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/haptics.ts';

export const nativeHaptics: Haptics = {
  playFeedback: (kind) => trigger(kind === 'success' ? 'impactLight' : 'notificationError'),
};
