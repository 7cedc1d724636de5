import { useEffect, useState } from 'react';
import { getLocalDate, type LocalDate } from '@/logic/local-date';
import { useServices } from './app-context';

const POLL_INTERVAL_MS = 60_000;

/** Returns the local date. It follows midnight and a change of time zone. */
export function useToday(): LocalDate {
  const { clock, lifecycle } = useServices();
  const [today, setToday] = useState(() => getLocalDate(clock.getNow()));

  useEffect(() => {
    const updateToday = (): void => setToday(getLocalDate(clock.getNow()));
    const intervalId = setInterval(updateToday, POLL_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(updateToday);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return today;
}
