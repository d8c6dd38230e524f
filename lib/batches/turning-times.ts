import type { ClockTime } from '@/lib/dates/calendar';

/** Two times that make a morning, afternoon and evening turn with the daily reminder. */
export function furtherTurningTimes(reminderTime: ClockTime): ClockTime[] {
  if (reminderTime < '11:00') return ['14:00', '20:00'];
  return reminderTime < '17:00' ? ['08:00', '20:00'] : ['08:00', '14:00'];
}
