import { useCallback, useEffect, useRef } from 'react';

interface ExclusiveTask {
  /** Ignores the call while another task runs, as for a double tap before the next render. */
  runTask(task: (signal: AbortSignal) => Promise<void>): Promise<void>;
  abortTask(): void;
}

/** Runs one task at a time, and aborts it when the calling component unmounts. */
export function useExclusiveTask(): ExclusiveTask {
  const controllerRef = useRef<AbortController>(null);
  const abortTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => abortTask, [abortTask]);

  async function runTask(task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    if (controllerRef.current !== null) return;
    controllerRef.current = new AbortController();
    try {
      await task(controllerRef.current.signal);
    } finally {
      controllerRef.current = null;
    }
  }

  return { runTask, abortTask };
}
