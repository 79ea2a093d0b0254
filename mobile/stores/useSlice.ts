import { useStore, type StoreApi } from 'zustand';

/**
 * `useStore` for sections, which miss every change while they are hidden. On showing one again,
 * React 19.2 looks at a store only if the selector is new, so it always is.
 */
export function useSlice<State, T>(store: StoreApi<State>, select: (state: State) => T): T {
  'use no memo';
  return useStore(store, (state) => select(state));
}
