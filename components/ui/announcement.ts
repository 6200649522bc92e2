import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const SETTLE_MS = 300;

/** iOS has no live regions, so there the text of an `aria-live` view is announced once it stops changing. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || !message) return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
