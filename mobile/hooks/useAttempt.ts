import { useRef, useState } from 'react';

export interface Attempt<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  busy: boolean;
  /** What the last run threw, or null. */
  error: unknown;
}

/** Tracks something that a student waits for, and ignores a second tap while it runs. */
export function useAttempt<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Attempt<Args> {
  const [state, setState] = useState<Omit<Attempt<Args>, 'run'>>({ busy: false, error: null });
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    const error = await action(...args).then(
      () => null,
      (thrown: unknown) => thrown,
    );
    running.current = false;
    setState({ busy: false, error });
  }

  return { ...state, run };
}
