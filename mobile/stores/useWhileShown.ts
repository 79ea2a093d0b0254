import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { createStore } from 'zustand/vanilla';

/** Whether the surrounding screen is in sight. It is a store, so that hiding one redraws nothing. */
export const ShownContext = createContext(createStore(() => true));

type Subscribe = (onChange: () => void) => () => void;

/** Follows a changing value. A screen out of sight ignores changes, and catches up as it is shown. */
export function useWhileShown<T>(subscribe: Subscribe, read: () => T): T {
  const shown = use(ShownContext);
  const listen = useCallback<Subscribe>(
    (onChange) => {
      const hear = (): void => {
        if (shown.getState()) onChange();
      };
      const stops = [subscribe(hear), shown.subscribe(hear)];
      return () => stops.forEach((stop) => stop());
    },
    [subscribe, shown],
  );
  return useSyncExternalStore(listen, read);
}
