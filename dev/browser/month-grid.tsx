import { clsx } from 'clsx';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parse } from 'date-fns/parse';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactElement, useState } from 'react';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const ARROW = 'size-11 rounded-full text-2xl hover:bg-muted';

interface MonthGridProps {
  value: string;
  min?: string;
  max?: string;
  onChange(date: string): void;
}

export function MonthGrid({ value, min, max, onChange }: MonthGridProps): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(parse(value, 'y-MM-dd', new Date())));
  const today = format(new Date(), 'yyyy-MM-dd');

  return (
    <div>
      <div className="flex items-center justify-between font-bold">
        <button
          type="button"
          aria-label="Previous month"
          className={ARROW}
          onClick={() => setMonth(addMonths(month, -1))}
        >
          ‹
        </button>
        <span aria-live="polite">{format(month, 'MMMM yyyy')}</span>
        <button
          type="button"
          aria-label="Next month"
          className={ARROW}
          onClick={() => setMonth(addMonths(month, 1))}
        >
          ›
        </button>
      </div>
      <div className="-mx-3 grid grid-cols-7 grid-rows-[24px_repeat(6,44px)] text-center">
        {WEEKDAYS.map((weekday) => (
          <span key={weekday} aria-hidden className="text-xs font-semibold text-muted-foreground">
            {weekday}
          </span>
        ))}
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => {
          const date = format(day, 'yyyy-MM-dd');
          return (
            <button
              key={date}
              type="button"
              aria-label={format(day, 'EEEE d MMMM yyyy')}
              aria-pressed={date === value}
              disabled={date < (min ?? date) || date > (max ?? date)}
              onClick={() => onChange(date)}
              style={{ gridColumn: getISODay(day) }}
              className={clsx(
                'rounded-full disabled:opacity-30',
                date === value ? 'bg-primary font-bold text-on-tone' : 'hover:bg-muted',
                date === today && 'border border-primary',
              )}
            >
              {day.getDate()}
            </button>
          );
        })}
      </div>
    </div>
  );
}
