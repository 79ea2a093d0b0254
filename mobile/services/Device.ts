export type StoredEntry = readonly [key: string, value: string];

export interface DeviceStorage {
  read(prefix: string): Promise<StoredEntry[]>;
  /** False when the device had no room. */
  write(key: string, value: string): Promise<boolean>;
  remove(keys: string[]): Promise<void>;
  clear(prefix: string): Promise<void>;
  /** Hears what other browser tabs write. A null value is a removal. */
  watch(listener: (key: string, value: string | null) => void): () => void;
}

export interface TokenVault {
  read(): Promise<string | null>;
  /** A token that is not `kept` is gone once the browser closes. */
  save(token: string, kept: boolean): Promise<void>;
  forget(): Promise<void>;
}

/** What the session and its records need from the phone or browser. */
export interface Device {
  storage: DeviceStorage;
  vault: TokenVault;
  now: () => number;
}
