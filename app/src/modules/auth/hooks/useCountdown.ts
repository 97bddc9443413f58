import { SECOND_MS } from '@domkrat/core/common/localTime';
import { useEffect, useState } from 'react';

export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restartCountdown: () => void;
} {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    if (remainingSeconds === 0) return;

    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), SECOND_MS);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return { remainingSeconds, restartCountdown: () => setRemainingSeconds(durationSeconds) };
}
