import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Hears plain key presses anywhere on a web page. */
export function useKeys(onKey: (event: KeyboardEvent) => void): void {
  const hear = useEffectEvent((event: KeyboardEvent) => {
    if (!event.ctrlKey && !event.metaKey && !event.altKey && !event.repeat) onKey(event);
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.addEventListener('keydown', hear);
    return () => document.removeEventListener('keydown', hear);
  }, []);
}
