export type Enqueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createSerialQueue(): Enqueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection; it must not stop later tasks.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
