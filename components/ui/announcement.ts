import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const SETTLE_MS = 300;

/**
 * Has a phone's screen reader speak the message once it stops changing. A browser needs `aria-live` instead, which
 * iOS lacks, and Android ignores on text and on views that only lay out.
 */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
