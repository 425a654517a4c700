import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Without `queue`, VoiceOver drops the announcement in progress. TalkBack always queues. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/**
 * Makes the screen reader speak `phrases` on mount and on each change, because iOS has no live regions. A screen that
 * is mounted but not focused announces nothing.
 */
export function useAnnouncement(phrases: (string | undefined)[], isEnabled = true): void {
  // Undefined outside the navigator, as in a dialog or on the recovery screen.
  const navigation = useContext(NavigationContext);
  const message = phrases.filter(Boolean).join('\n');
  useEffect(() => {
    if (isEnabled && (navigation?.isFocused() ?? true)) {
      announceMessage(message);
    }
  }, [isEnabled, message, navigation]);
}
