import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say the words when they change. On the web, a live region does it. */
export function useAnnouncement(words: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(words), [words]);
}
