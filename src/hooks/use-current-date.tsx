import { createContext, useContext, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { addDays, toLocalDate, toLocalEpochMs, type CalendarDate } from '../domain/calendar-date';
import { usePlatform } from './use-service-context';

const CurrentDateContext = createContext<CalendarDate | null>(null);

export function CurrentDateProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock, appShell } = usePlatform();
  const [currentDate, setCurrentDate] = useState(() => toLocalDate(clock.getEpochMs()));

  useEffect(() => {
    let midnightTimeout: ReturnType<typeof setTimeout> | undefined;
    function refreshDate(): void {
      const epochMs = clock.getEpochMs();
      const date = toLocalDate(epochMs);
      setCurrentDate(date);
      clearTimeout(midnightTimeout);
      midnightTimeout = setTimeout(refreshDate, toLocalEpochMs(addDays(date, 1)) - epochMs);
    }
    refreshDate();
    const unsubscribe = appShell.subscribeToLifecycle(refreshDate);
    return () => {
      unsubscribe();
      clearTimeout(midnightTimeout);
    };
  }, [clock, appShell]);

  return <CurrentDateContext value={currentDate}>{children}</CurrentDateContext>;
}

/** Changes at local midnight, and when the app returns to the foreground on another day. */
export function useCurrentDate(): CalendarDate {
  const currentDate = useContext(CurrentDateContext);
  if (!currentDate) throw new Error('useCurrentDate requires a CurrentDateProvider ancestor');
  return currentDate;
}
