import { useEffect, useState } from 'react';

const MS_PER_MINUTE = 60_000;
const CHECK_INTERVAL_MS = 1000;

function getCurrentMinuteMs() {
  return Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** The start of the current minute, in epoch milliseconds. It causes one render a minute. */
export function useCurrentMinute() {
  const [minuteMs, setMinuteMs] = useState(getCurrentMinuteMs);

  useEffect(() => {
    const timer = setInterval(() => setMinuteMs(getCurrentMinuteMs()), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return minuteMs;
}
