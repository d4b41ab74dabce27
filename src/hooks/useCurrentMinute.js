import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** Returns the current time, updated once a minute. */
export function useCurrentMinute() {
  const [currentTime, setCurrentTime] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return currentTime;
}
