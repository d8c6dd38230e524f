import type { TemperatureUnit } from '@/lib/units/temperature';

// What a logger's column holds, judged from the plain words of its name.

const WHEN =
  /\b(date|dat[ao]|datum|fecha|time|timestamp|datetime|zeit\w*|uhrzeit|tijd\w*|heure|h?ora|orario|horodatage|temp[os]|tid|czas|epoch|unix\w*|observed|created|changed|updated|recorded)\b|дата|время|时间|日期|日時/;
const TEMPERATURE =
  /\b(temp(erat\w*|[cf]|\d+)?|tmp|teplota|lampotila|celsius|fahrenheit|deg ?[cf])\b|° [cf]\b|^t ?\d?( [cf])?$|темп|温度/;
const HUMIDITY =
  /\b(h?umid\w*|hum[i\d]?|humedad|rh\d?|hr|\w*feucht\w*|\w*vocht\w*|\w*fukt\w*|wilgot\w*|vlhkost|kosteus)\b|^(h|rf|ur|r h)( %)?$|влажн|湿度/;
/** Figures in the same units that are not what the sensor measured. */
const DERIVED =
  /\b(dew\w*|dpt?|taupunkt|dauwpunt|rosee|rugiada|rocio|orvalho|index|feels|chill|wet|vpd|abs\w*|humidex|humidifier|set\w*|target|soll\w*|alarm|limit|offset|calibration|batt\w*|cpu|unit)\b/;
const EXTREME = /\b(min|max|minimum|maximum|low|high|lowest|highest)\b/;

export type Meaning = 'when' | 'temperature' | 'humidity' | 'sensor' | 'value';

export function meaningOf(words: string): Meaning | undefined {
  if (
    /^(entity|sensor|device|channel|metric|measurement|parameter|field|type|name|location|batch)( ?(id|name))?$/.test(
      words,
    )
  )
    return 'sensor';
  if (/^(state|value|reading)$/.test(words)) return 'value';
  if (!DERIVED.test(words)) {
    // In "temp_humidity_sensor_temperature", the last word says which of the two it is.
    const [humid, warm] = [HUMIDITY.test(words), TEMPERATURE.test(words)];
    if (humid && warm) {
      const last = words
        .split(' ')
        .filter((word) => word === '°' || HUMIDITY.test(word) || TEMPERATURE.test(word))
        .at(-1);
      return HUMIDITY.test(last ?? '') ? 'humidity' : 'temperature';
    }
    if (warm) return 'temperature';
    if (humid && !WHEN.test(words)) return 'humidity';
  }
  return WHEN.test(words) ? 'when' : undefined;
}

export function countMeanings(headings: readonly string[]): number {
  return new Set(headings.map(meaningOf).filter(Boolean)).size;
}

function narrowed<T>(items: readonly T[], keep: (item: T) => boolean): readonly T[] {
  return items.some(keep) ? items.filter(keep) : items;
}

/** The one of several like columns to use. Undefined when they may be different sensors. */
export function likeliest<T extends { words: string }>(candidates: readonly T[]): T | undefined {
  const means = narrowed(candidates, ({ words }) => !EXTREME.test(words));
  const best = narrowed(
    means,
    ({ words }) => /\bincubator\b/.test(words) && !/\broom\b/.test(words),
  );
  const sensors = best.map(({ words }) => words.replace(/°|\b([cf]|celsius|fahrenheit)\b| /g, ''));
  const oneInTwoUnits =
    new Set(sensors).size === 1 && new Set(best.map(({ words }) => words)).size === best.length;
  return oneInTwoUnits ? best[0] : undefined;
}

/** The unit that these words name, unless they name both. */
export function unitNamedIn(words: string): TemperatureUnit | undefined {
  const named = (name: string): boolean =>
    new RegExp(`${name}|(^|°|\\bdeg(rees?)?|\\btemp\\w*?|\\bt|\\bin|^[\\d ]+) ?${name[0]}\\b`).test(
      words,
    );
  const [celsius, fahrenheit] = [named('celsius'), named('fahrenheit')];
  if (celsius === fahrenheit) return undefined;
  return celsius ? 'C' : 'F';
}
