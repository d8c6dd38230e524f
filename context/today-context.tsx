import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/services-context';
import { type CalendarDate, toCalendarDate } from '@/lib/dates/calendar';

const MINUTE_MS = 60_000;

const TodayContext = createContext<CalendarDate>('');

export function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const { now } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Looking on each minute catches midnight, and also a clock that the keeper has changed.
    function look(): void {
      clearTimeout(timer);
      setToday(toCalendarDate(now()));
      timer = setTimeout(look, MINUTE_MS - (now().getTime() % MINUTE_MS));
    }
    look();
    const subscription = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): CalendarDate {
  return useContext(TodayContext);
}
