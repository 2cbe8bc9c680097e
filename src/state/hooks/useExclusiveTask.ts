import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Does nothing while an earlier run is in progress, even before the next render. */
  runTask(): Promise<void>;
}

/** Makes a double tap run `task` once. */
export function useExclusiveTask(task: () => Promise<unknown>): ExclusiveTask {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(): Promise<void> {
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
