type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): EnqueueTask {
  let latestTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = latestTask.then(task, task);
    latestTask = result;
    return result;
  };
}
