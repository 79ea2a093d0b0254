import { useDeferredValue } from 'react';

/** Lets a dialog close before the long list behind it is sorted again. A first fill shows at once. */
export function useDeferredList<Item>(items: Item[]): Item[] {
  const deferred = useDeferredValue(items);
  return deferred.length > 0 ? deferred : items;
}
