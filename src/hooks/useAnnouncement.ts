import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` in a screen reader whenever it changes. `aria-live` does that only on Android. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
