import { shownDegrees, shownStep, type TemperatureUnit } from '@/lib/units/temperature';

export const TEMP_BAND_C = 0.5;
export const HUMIDITY_BAND = 10;

/** Null means in range. */
export type Flag = 'high' | 'low' | null;

function flagOutside(difference: number, band: number): Flag {
  if (Math.abs(difference) <= band) return null;
  return difference > 0 ? 'high' : 'low';
}

/** Compares in tenths of the keeper's unit, so the flag always agrees with the figures shown. */
export function temperatureFlag(tempC: number, targetC: number, unit: TemperatureUnit): Flag {
  const difference = shownDegrees(tempC, unit) - shownDegrees(targetC, unit);
  return flagOutside(Math.round(difference * 10), Math.round(shownStep(TEMP_BAND_C, unit) * 10));
}

export function humidityFlag(humidity: number | undefined, target: number): Flag {
  return humidity === undefined ? null : flagOutside(Math.round(humidity) - target, HUMIDITY_BAND);
}
