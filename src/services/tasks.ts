export interface TaskOptions {
  signal: AbortSignal;
  /** `fraction` goes from 0 to 1. */
  onProgress(fraction: number): void;
}

function createAbortError(): Error {
  return Object.assign(new Error('The task was aborted'), { name: 'AbortError' });
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw createAbortError();
}

/** Settles as `promise` does, but rejects on abort without waiting for a native call to return. */
export function rejectOnAbort<T>(promise: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createAbortError());
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/** Maps the progress of one step onto the range from `start` to `end` of its task. */
export function scaleProgress(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress(start + fraction * (end - start)),
  };
}

/** Awaits `action` for one element at a time. Rejects at the next element after an abort. */
export async function processSequentially<T>(
  elements: readonly T[],
  { signal, onProgress }: TaskOptions,
  action: (element: T) => Promise<void>,
): Promise<void> {
  for (const [index, element] of elements.entries()) {
    throwIfAborted(signal);
    await action(element);
    onProgress((index + 1) / elements.length);
  }
}
