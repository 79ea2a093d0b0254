import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Hears an event from anywhere on a web page. On a phone it does nothing. */
export function usePageEvent<Type extends keyof WindowEventMap>(
  type: Type,
  onEvent: (event: WindowEventMap[Type]) => void,
): void {
  const hear = useEffectEvent(onEvent);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    window.addEventListener(type, hear);
    return () => window.removeEventListener(type, hear);
  }, [type]);
}
