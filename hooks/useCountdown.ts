import { useEffect, useState } from 'react';

function createCountdown(durationSeconds: number) {
  return { deadlineMs: Date.now() + durationSeconds * 1000, remainingSeconds: durationSeconds };
}

/** Each tick reads the clock, because timers pause while the app is in the background. */
export function useCountdown(durationSeconds: number) {
  const [{ deadlineMs, remainingSeconds }, setCountdown] = useState(() =>
    createCountdown(durationSeconds),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      setCountdown({
        deadlineMs,
        remainingSeconds: Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
      });
    }, 1000);
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  return {
    remainingSeconds,
    restartCountdown: (seconds: number) => setCountdown(createCountdown(seconds)),
  };
}
