import { dateOf, timeOf } from '@/lib/dates/calendar';
import { longDate } from '@/lib/dates/format';
import type { Preview } from '@/lib/import/importer';
import type { Sample } from '@/lib/logger/samples';
import { momentOf } from '@/lib/logger/wall-minutes';
import type { Format } from '@/lib/units/format';

function when({ minutes }: Sample): string {
  const moment = momentOf(minutes);
  return `${longDate(dateOf(moment))}, ${timeOf(moment)}`;
}

/** With up to three decimals, so that they can be held against the file's own. */
function figures({ tempC, humidity }: Sample, format: Format): string {
  const fine = (value: number): string => format.decimal(value, 3).replace(/00?$/, '');
  const damp = humidity === null ? 'no humidity' : `${fine(humidity)} %`;
  if (tempC === null) return damp;
  return `${fine(format.unit === 'C' ? tempC : tempC * 1.8 + 32)} ${format.unitSign} · ${damp}`;
}

/** How far a set of samples reaches, in time and in temperature. */
export class Extent {
  private count = 0;
  private first: Sample | undefined;
  private last: Sample | undefined;
  private lowest = Infinity;
  private highest = -Infinity;

  add(sample: Sample): void {
    this.count += 1;
    if (!this.first || sample.minutes < this.first.minutes) this.first = sample;
    if (!this.last || sample.minutes >= this.last.minutes) this.last = sample;
    this.lowest = Math.min(this.lowest, sample.tempC ?? Infinity);
    this.highest = Math.max(this.highest, sample.tempC ?? -Infinity);
  }

  period(): string | undefined {
    const { first, last } = this;
    if (!first || !last) return undefined;
    return first.minutes === last.minutes ? `${when(first)}.` : `${when(first)} to ${when(last)}.`;
  }

  facts(format: Format): Preview['facts'] {
    const { first, last, lowest, highest } = this;
    const facts: Preview['facts'] = [
      { label: 'Readings in the file', value: format.count(this.count) },
    ];
    if (!first || !last || lowest > highest) return facts;
    return [
      ...facts,
      { label: 'First reading', value: figures(first, format), hint: when(first) },
      { label: 'Last reading', value: figures(last, format), hint: when(last) },
      { label: 'Range', value: `${format.degrees(lowest)} to ${format.temperature(highest)}` },
    ];
  }
}
