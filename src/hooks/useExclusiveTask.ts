import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Ignores a call made while a task runs, such as the second tap of a double tap. */
  runTask(task: () => Promise<void>): Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await task().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runTask };
}
