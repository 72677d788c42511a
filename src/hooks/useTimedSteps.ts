import { useEffect, useState } from 'react';

/** Counts from 0 to `stepCount`, adding one every `intervalMs`. */
export function useTimedSteps(stepCount: number, intervalMs: number): number {
  const [step, setStep] = useState(0);

  useEffect(() => {
    if (step >= stepCount) return;
    const timeout = setTimeout(() => setStep(step + 1), intervalMs);
    return () => clearTimeout(timeout);
  }, [intervalMs, step, stepCount]);

  return step;
}
