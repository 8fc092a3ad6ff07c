export type SerialQueue = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Runs tasks one at a time, in order. A task's failure goes to its own caller and stops no other. */
export function createSerialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const outcome = last.then(task, task);
    last = outcome;
    return outcome;
  };
}
