import { useEffect, useState } from 'react';

type AsyncState<Value> =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded'; value: Value };

/** Calls `loadValue` on mount, whenever its identity changes, and on `retry`. */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>
): AsyncState<Value> & { retry: () => void } {
  const [state, setState] = useState<AsyncState<Value>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      value => isCurrent && setState({ status: 'loaded', value }),
      (error: unknown) => isCurrent && setState({ status: 'failed', error })
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attemptCount]);

  function retry() {
    setState({ status: 'loading' });
    setAttemptCount(count => count + 1);
  }

  return { ...state, retry };
}
