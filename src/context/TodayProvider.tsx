import { createContext, useEffect, useState, type ReactNode } from 'react';

import { useDependencies } from './DependencyContext';
import { useRequiredContext } from './useRequiredContext';
import { addCalendarDays, toCalendarDate, toLocalInstant } from '../domain/dates';
import type { CalendarDate } from '../domain/types';
import { useForegroundListener } from '../hooks/useForegroundListener';

const TodayContext = createContext<CalendarDate | null>(null);

export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { getCurrentTime } = useDependencies();
  const [checkedAt, setCheckedAt] = useState(getCurrentTime);
  // Timers do not run in the background, where the time zone can change too.
  useForegroundListener(() => setCheckedAt(getCurrentTime()));
  useEffect(() => {
    const midnight = toLocalInstant(addCalendarDays(toCalendarDate(checkedAt), 1));
    const timer = setTimeout(
      () => setCheckedAt(getCurrentTime()),
      midnight.getTime() - checkedAt.getTime(),
    );
    return () => clearTimeout(timer);
  }, [checkedAt, getCurrentTime]);
  return <TodayContext value={toCalendarDate(checkedAt)}>{children}</TodayContext>;
}

/** The current local date. It changes at midnight and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
