import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';

import { daysBetween, shiftDate, toCalendarDate } from '@/lib/dates/calendar';

test.each(['Europe/London', 'America/Santiago', 'Pacific/Auckland'])(
  'days are counted as the calendar counts them in %s',
  (zone) => {
    setTimeZone(zone);
    fc.assert(
      fc.property(fc.nat(3000), fc.integer({ min: -400, max: 400 }), (dayOfDecade, days) => {
        const noon = new Date(2020, 0, dayOfDecade, 12);
        const [from, to] = [noon, addDays(noon, days)].map(toCalendarDate);
        expect(shiftDate(from, days)).toBe(to);
        expect(daysBetween(from, to)).toBe(days);
      }),
    );
  },
);
