import { useRef, useState } from 'react';

import { showErrorToast } from '../components/ui/Toast';

/**
 * Wraps an action that a user starts. A call made while one is running is
 * ignored, and a rejection shows a toast titled `errorTitle`.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  errorTitle: string
) {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch {
      showErrorToast(errorTitle);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning] as const;
}
