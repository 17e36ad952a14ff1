import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// `aria-live` cannot replace these hooks: iOS ignores it, and so does `Text` on Android.

/** Has a screen reader speak `message` when it appears and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Has a screen reader speak `message` whenever it changes, but not at mount. */
export function useChangeAnnouncement(message: string | undefined): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessageRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessageRef.current = message;
  }, [message]);
}
