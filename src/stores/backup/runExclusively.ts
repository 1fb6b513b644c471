let lastTask: Promise<unknown> = Promise.resolve();

/**
 * Runs backup, restore and cleanup tasks one at a time, so that none deletes another's files.
 * The queue is the module's, because a restore replaces the stores.
 */
export function runExclusively<T>(task: () => Promise<T>): Promise<T> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => undefined);
  return result;
}
