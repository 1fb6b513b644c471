import { useEffect, useRef, useState } from 'react';
import type { TaskOptions } from '@/services/tasks';

interface CancellableTask {
  /** From 0 to 1 while a task runs, and otherwise null. */
  progress: number | null;
  /**
   * Resolves with whether `task` succeeded. Ignores a call made while a task runs. `onError` is
   * not called for a cancelled task.
   */
  runTask(
    task: (options: TaskOptions) => Promise<void>,
    onError: (error: unknown) => void,
  ): Promise<boolean>;
  cancelTask(): void;
}

/** Runs one task at a time, and cancels it when the component unmounts. */
export function useCancellableTask(): CancellableTask {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: CancellableTask['runTask'] = async (task, onError) => {
    if (controllerRef.current) return false;
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);

    function onProgress(fraction: number): void {
      // Whole percents, so that thousands of files cause at most 100 renders.
      if (controllerRef.current === controller) setProgress(Math.floor(fraction * 100) / 100);
    }
    const [result] = await Promise.allSettled([task({ signal: controller.signal, onProgress })]);
    if (result.status === 'rejected' && !controller.signal.aborted) onError(result.reason);
    controllerRef.current = null;
    setProgress(null);
    return result.status === 'fulfilled';
  };

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
