/** Resolves to undefined if `promise` has not settled after `timeoutMs`. The operation itself continues. */
export function waitWithTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs tasks one at a time. A rejected task does not stop later ones. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
