/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createTaskQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => PromiseLike<Result>): Promise<Result> {
    const result = tail.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    tail = result.catch(() => undefined);
    return result;
  };
}
