import { useEffect, useState } from 'react';

/** Gives 1.67 flashes a second. More than 3 a second can cause seizures. */
const PHASE_DURATION_MS = 300;

/** Returns whether the light is lit: always, or in alternating phases while `isFlashing`. */
export function useFlashing(isFlashing: boolean): boolean {
  const [isLit, setIsLit] = useState(true);

  useEffect(() => {
    if (!isFlashing) return;
    const timer = setInterval(() => setIsLit((wasLit) => !wasLit), PHASE_DURATION_MS);
    return () => {
      clearInterval(timer);
      setIsLit(true);
    };
  }, [isFlashing]);

  return isLit;
}
