import { useEffect, useRef, useState } from 'react';

import { usePlatform } from './use-service-context';

const writeDelayMs = 400;

export interface DebouncedWrite {
  /** Writes once no call has followed for `writeDelayMs`. */
  scheduleWrite: () => void;
  /** Writes now if a write is scheduled. */
  flushWrite: () => Promise<void>;
  cancelWrite: () => void;
}

/**
 * Debounces `write`, and flushes it when the app goes to the background or the component unmounts.
 * `write` must handle its own errors. The returned object keeps its identity.
 */
export function useDebouncedWrite(write: () => Promise<unknown>): DebouncedWrite {
  const { appShell } = usePlatform();
  const writeRef = useRef(write);
  useEffect(() => {
    writeRef.current = write;
  });

  const [debouncedWrite] = useState((): DebouncedWrite => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function cancelWrite(): void {
      clearTimeout(timeout);
      timeout = undefined;
    }
    async function flushWrite(): Promise<void> {
      if (timeout === undefined) return;
      cancelWrite();
      await writeRef.current();
    }
    function scheduleWrite(): void {
      cancelWrite();
      timeout = setTimeout(() => void flushWrite(), writeDelayMs);
    }
    return { scheduleWrite, flushWrite, cancelWrite };
  });

  useEffect(() => {
    const unsubscribe = appShell.subscribeToLifecycle(() => void debouncedWrite.flushWrite());
    return () => {
      unsubscribe();
      void debouncedWrite.flushWrite();
    };
  }, [appShell, debouncedWrite]);

  return debouncedWrite;
}
