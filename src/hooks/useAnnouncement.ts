import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` in a screen reader whenever it changes. `aria-live` does that only on Android. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
