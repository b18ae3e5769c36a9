type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time in call order. A rejected task does not stop the ones after it. */
export function createSerialQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
