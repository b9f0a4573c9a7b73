type EnqueueCall = (call: () => Promise<unknown> | void) => void;

/** Runs native calls one at a time, in order. A failed call is logged and the next one runs. */
export function createCallQueue(name: string): EnqueueCall {
  let lastCall: Promise<unknown> = Promise.resolve();
  return (call) => {
    lastCall = lastCall.then(call).catch((error: unknown) => console.warn(`${name} failed`, error));
  };
}
