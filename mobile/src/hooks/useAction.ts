import { useRef, useState } from 'react';
import { getErrorMessage } from '../api/errors';
import { showErrorToast } from '../components/overlays/toast';

interface Action {
  run: () => void;
  isRunning: boolean;
}

/** Wraps a press handler. While its promise is pending it cannot run again; a rejection is shown. */
export function useAction(handler: (() => unknown) | undefined): Action {
  const [isRunning, setRunning] = useState(false);
  // State updates too late to stop the second of two quick taps.
  const isRunningRef = useRef(false);

  function run(): void {
    if (isRunningRef.current) return;
    const result = handler?.();
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    setRunning(true);
    void result
      .catch((error: unknown) => showErrorToast(getErrorMessage(error)))
      .finally(() => {
        isRunningRef.current = false;
        setRunning(false);
      });
  }

  return { run, isRunning };
}
