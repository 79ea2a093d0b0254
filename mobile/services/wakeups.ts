import { AppState } from 'react-native';
import { MINUTE } from '@fivefold/core/durations';
import { onReconnect } from './connection';

const WHILE_OPEN = 5 * MINUTE;

/** Calls back whenever the server may have news: on foreground, on reconnecting, and now and then. */
export function onWake(wake: () => void): () => void {
  const wakeIfShown = (): void => {
    if (AppState.currentState === 'active') wake();
  };
  const foreground = AppState.addEventListener('change', wakeIfShown);
  const timer = setInterval(wakeIfShown, WHILE_OPEN);
  const stopListening = onReconnect(wake);
  return () => {
    foreground.remove();
    clearInterval(timer);
    stopListening();
  };
}
