import { useEffect, useState } from 'react';

const RESEND_DELAY_SECONDS = 45;

/** Returns the remaining seconds. It counts by the clock, because timers pause while the user is in their mail app. */
export function useResendCountdown(sentAtMs: number): number {
  const [nowMs, setNowMs] = useState(sentAtMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const elapsedSeconds = Math.round(Math.max(0, nowMs - sentAtMs) / 1000);
  return Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
}
