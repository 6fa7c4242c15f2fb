import { useEffect, useState } from 'react';

import { refreshLockout } from '../services/pin/verify-pin';
import { runInBackground } from '../services/run-in-background';
import { useServiceContext } from './use-service-context';

const refreshIntervalMs = 500;

export interface PinLockout {
  /** 0 if no lockout is active. */
  remainingMs: number;
  startCountdown: (remainingMs: number) => void;
}

/** Reads the stored lockout on mount, and counts it down. */
export function usePinLockout(): PinLockout {
  const context = useServiceContext();
  const [remainingMs, setRemainingMs] = useState(0);
  const isLockedOut = remainingMs > 0;

  useEffect(() => {
    function refreshCountdown(): void {
      void runInBackground('refreshLockout', () => refreshLockout(context).then(setRemainingMs));
    }
    refreshCountdown();
    if (!isLockedOut) return;
    const interval = setInterval(refreshCountdown, refreshIntervalMs);
    return () => clearInterval(interval);
  }, [context, isLockedOut]);

  return { remainingMs, startCountdown: setRemainingMs };
}
