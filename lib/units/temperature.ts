import { roundTo } from '@/lib/units/rounding';

export type TemperatureUnit = 'C' | 'F';

/** Unrounded, so that a figure typed in °F comes back as it was typed. */
export function toCelsius(degrees: number, unit: TemperatureUnit): number {
  return unit === 'C' ? degrees : (degrees - 32) / 1.8;
}

/** The figure that the keeper sees: their unit, to one decimal. */
export function shownDegrees(celsius: number, unit: TemperatureUnit): number {
  return roundTo(unit === 'C' ? celsius : celsius * 1.8 + 32, 1);
}

/** The same for a difference between two temperatures. */
export function shownStep(celsius: number, unit: TemperatureUnit): number {
  return roundTo(unit === 'C' ? celsius : celsius * 1.8, 1);
}
