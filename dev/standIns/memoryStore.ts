import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Where the stand-in provider keeps its sessions and codes. */
export function memoryStore(): Adapter {
  const entries = new Map<string, AdapterPayload>();
  const remove = async (id: string): Promise<void> => void entries.delete(id);
  const unused = async (): Promise<undefined> => undefined;
  return {
    upsert: async (id, payload) => void entries.set(id, payload),
    find: async (id) => entries.get(id),
    findByUid: async (uid) => [...entries.values()].find((entry) => entry.uid === uid),
    consume: remove,
    destroy: remove,
    findByUserCode: unused,
    revokeByGrantId: unused,
  };
}
