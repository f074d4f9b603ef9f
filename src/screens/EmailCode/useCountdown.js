import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1000;

/** Computes from the current time, because timers pause while the app is in the background. */
export function useCountdown(durationS) {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startedAtMs);

  const elapsedS = Math.max(0, Math.round((nowMs - startedAtMs) / MS_PER_SECOND));

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, []);

  return {
    remainingS: Math.max(0, durationS - elapsedS),
    restartCountdown: () => setStartedAtMs(Date.now()),
  };
}
