import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const SETTLE_MS = 300;

/**
 * `aria-live` for what `useAnnouncement` speaks. Only a browser gets one: iOS has none, and Android would speak twice
 * where it does not ignore it.
 */
export const LIVE_IN_BROWSER = Platform.OS === 'web' ? 'polite' : undefined;

/** Has a phone's screen reader speak the message once it stops changing. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
