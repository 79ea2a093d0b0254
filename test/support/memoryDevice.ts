/** A device whose storage is a Map, and which `fillUp` leaves with no room. */
export function memoryDevice(token, now, entries = []) {
  const stored = new Map(entries);
  const size = () => [...stored.values()].reduce((sum, value) => sum + value.length, 0);
  const under = (prefix) => [...stored].filter(([key]) => key.startsWith(prefix));
  let capacity = Infinity;
  return {
    now,
    fillUp: () => (capacity = size()),
    vault: {
      read: async () => token,
      save: async (given) => void (token = given),
      forget: async () => void (token = null),
    },
    storage: {
      read: async (prefix) => under(prefix),
      write: async (key, value) =>
        size() + value.length <= capacity && Boolean(stored.set(key, value)),
      remove: async (keys) => keys.forEach((key) => stored.delete(key)),
      clear: async (prefix) => under(prefix).forEach(([key]) => stored.delete(key)),
      watch: () => () => {},
    },
  };
}
