import type { StoreApi } from 'zustand';

/** Runs `start` for each non-null selected value, and its result when that value is replaced. */
export function runWhilePresent<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value | null,
  start: (value: Value) => () => void,
): () => void {
  let value: Value | null = null;
  let stop: (() => void) | undefined;
  const handleState = (state: State): void => {
    if (select(state) === value) return;
    stop?.();
    value = select(state);
    stop = value === null ? undefined : start(value);
  };
  handleState(store.getState());
  const unsubscribe = store.subscribe(handleState);
  return () => {
    unsubscribe();
    stop?.();
  };
}
