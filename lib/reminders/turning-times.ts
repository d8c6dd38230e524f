import type { ClockTime } from '@/lib/dates/calendar';
import { KeeperError } from '@/lib/errors';
import type { Settings } from '@/lib/records/settings';

type Times = Pick<Settings, 'reminderTime' | 'turningTimes'>;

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
