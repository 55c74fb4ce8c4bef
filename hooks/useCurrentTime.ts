import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** Updates at the start of every minute, and when the app returns to the foreground. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const refresh = (): void => setNow(new Date());
    const timer = setTimeout(refresh, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const unsubscribe = focusManager.subscribe(refresh);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [now]);
  return now;
}
