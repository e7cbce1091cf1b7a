import { RESEND_INTERVAL_SECONDS } from '@takeout/domain/account/sign-in';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../services/services-context';

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** The seconds until a resend. Read from the clock, because timers stop in the background. */
export function useResendCountdown(sentAtMs: number): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToSeconds, () => {
    const elapsedSeconds = Math.floor((clock.now().getTime() - sentAtMs) / 1000);
    return Math.max(0, RESEND_INTERVAL_SECONDS - elapsedSeconds);
  });
}
