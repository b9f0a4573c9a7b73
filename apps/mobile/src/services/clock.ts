export interface Clock {
  /** Unix time in milliseconds. */
  getNow: () => number;
  /** Calls `listener` about once a second; returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

const TICK_INTERVAL_MS = 1000;

/** One timer serves every subscriber, so that all countdowns change together. */
export function createClock(getNow: () => number): Clock {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    getNow,
    subscribe(listener) {
      listeners.add(listener);
      timer ??= setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearInterval(timer);
          timer = undefined;
        }
      };
    },
  };
}
