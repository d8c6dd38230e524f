import type { ClockTime } from '@/lib/dates/calendar';
import { KeeperError } from '@/lib/errors';
import type { Settings } from '@/lib/records/settings';

type Times = Pick<Settings, 'reminderTime' | 'turningTimes'>;

const FEWEST_TURNS = 3;

/** The daily reminder's time and the further ones, earliest first. */
export function allTurningTimes({ reminderTime, turningTimes }: Times): ClockTime[] {
  return [...new Set([reminderTime, ...turningTimes])].sort();
}

export function turnsADay(times: Times): number {
  return Math.max(FEWEST_TURNS, allTurningTimes(times).length);
}

/** Two times that make a morning, afternoon and evening turn with the daily reminder. */
export function furtherTurningTimes(reminderTime: ClockTime): ClockTime[] {
  if (reminderTime < '11:00') return ['14:00', '20:00'];
  return reminderTime < '17:00' ? ['08:00', '20:00'] : ['08:00', '14:00'];
}

export function withoutTurningTime({ reminderTime, turningTimes }: Times, time: ClockTime): Times {
  return { reminderTime, turningTimes: turningTimes.filter((other) => other !== time) };
}

export function withTurningTime({ reminderTime, turningTimes }: Times, time: ClockTime): Times {
  if (time === reminderTime || turningTimes.includes(time)) {
    throw new KeeperError(`There is already a turning reminder at ${time}.`);
  }
  return { reminderTime, turningTimes: [...turningTimes, time].sort() };
}

export function withReminderTime(times: Times, reminderTime: ClockTime): Times {
  return withoutTurningTime({ ...times, reminderTime }, reminderTime);
}
