import { useEffect, useRef, useState } from 'react';

interface TaskOptions<TProgress> {
  signal: AbortSignal;
  onProgress: (progress: TProgress) => void;
}

/** Tracks one long operation at a time. `progress` is null while none runs; leaving the screen cancels it. */
export function useCancellableTask<TProgress>(initialProgress: TProgress) {
  const [progress, setProgress] = useState<TProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask<TResult>(task: (options: TaskOptions<TProgress>) => Promise<TResult>) {
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(initialProgress);
    try {
      return await task({ signal: controller.signal, onProgress: setProgress });
    } finally {
      setProgress(null);
    }
  }

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
