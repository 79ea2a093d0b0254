import { SECOND } from '@fivefold/core/durations';

const LONGEST_WAIT = 30 * SECOND;

interface RetryingJob {
  /** Resolves after a run that began no earlier than this call, whether or not it worked. */
  run(): Promise<void>;
  /** Runs after a delay, unless a run is already planned. */
  runIn(delay: number): void;
  /** Runs now or, if it was asked this way a moment ago, once the gap has passed. */
  runAtMostEvery(gap: number): void;
}

/** A job that runs one at a time, and tries again with backoff until it works or is aborted. */
export function retrying(work: () => Promise<unknown>, signal: AbortSignal): RetryingJob {
  let current = Promise.resolve();
  let next: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let lastAsked = -Infinity;

  function cancelPlan(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function attempt(): Promise<void> {
    next = undefined;
    cancelPlan();
    if (signal.aborted) return;
    try {
      await work();
      failures = 0;
    } catch {
      // Spread at random, so that a whole school does not come back in the same second.
      runIn(Math.min(SECOND * 2 ** failures++, LONGEST_WAIT) * (0.5 + Math.random() / 2));
    }
  }

  function run(): Promise<void> {
    next ??= current = current.then(attempt);
    return next;
  }

  function runIn(delay: number): void {
    if (!signal.aborted) timer ??= setTimeout(run, delay);
  }

  function runAtMostEvery(gap: number): void {
    runIn(performance.now() - lastAsked < gap ? gap : 0);
    lastAsked = performance.now();
  }

  signal.addEventListener('abort', cancelPlan);
  return { run, runIn, runAtMostEvery };
}

/** Starts work that need succeed only once, and gives a way to stop trying. */
export function keepTrying(work: (signal: AbortSignal) => Promise<unknown>): () => void {
  const lifetime = new AbortController();
  void retrying(() => work(lifetime.signal), lifetime.signal).run();
  return () => lifetime.abort();
}
