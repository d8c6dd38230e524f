import fc from 'fast-check';

import { PRESET_BIRDS } from '@/lib/birds/presets';
import type { Batch, Outcome } from '@/lib/records/batch';
import type { LoggerInterval } from '@/lib/records/logger-interval';
import type { Weighing } from '@/lib/records/weighing';
import { reportOn } from '@/lib/report/batch-report';
import type { BatchLogs } from '@/lib/report/evidence';
import { reportDocument } from '@/lib/report/report-document';
import { dateOfDay, dayNumbers } from '@/lib/schedule/plan';
import { sumOf } from '@/lib/units/rounding';
import { aBatch, aFarm, anOutcome, aReading, preset } from '@/test/support/farm-builder';
import { formatFor } from '@/test/support/format';

const format = formatFor();
const on = (day: number, hour = 9) =>
  `${dateOfDay('2027-03-01', day)}T${String(hour).padStart(2, '0')}:00`;

type Counts = Partial<Outcome> & { earlyDead?: number };
type Records = Partial<BatchLogs> & { batch?: Partial<Batch>; others?: Batch[]; unit?: 'C' | 'F' };

function report(eggsSet: number, { earlyDead = 0, ...counts }: Counts, records: Records = {}) {
  const { batch: changes, others = [], unit = 'C', ...logs } = records;
  const candlings = [{ id: 'candling', day: 7, fertile: 0, clear: 0, earlyDead }];
  const batch = { ...aBatch({ eggsSet, candlings, ...changes }), outcome: anOutcome(counts) };
  const farm = aFarm({ batches: [batch, ...others] });
  return reportOn(
    batch,
    farm,
    { readings: [], intervals: [], weighings: [], ...logs },
    formatFor({ ...format, unit }),
  );
}

function diagnosis(...hatch: Parameters<typeof report>) {
  const found = report(...hatch).diagnosis;
  return {
    ...found,
    advice: found.changes.map(({ title }) => title),
    evidence: found.findings.flatMap(({ evidence }) => evidence).join(' '),
  };
}

const daily = (tempC: number, humidity = 50, lockdownHumidity = 68) =>
  dayNumbers(1, 21).map((day) => aReading(on(day), tempC, day < 19 ? humidity : lockdownHumidity));

const hourly = (tempAt: (day: number, hour: number) => number) =>
  dayNumbers(1, 23).flatMap((day) =>
    dayNumbers(0, 23).map((hour): LoggerInterval => {
      const tempC = tempAt(day, hour);
      return [on(day, hour), [tempC, tempC, tempC, 1], null];
    }),
  );

const twoWeighings = (gramsAfterTwoWeeks: number) =>
  [600, gramsAfterTwoWeeks].map((grams, index): Weighing => ({
    id: `weighing-${index}`,
    at: on(1 + index * 14),
    method: 'eggs',
    eggs: [{ number: 1, grams }],
  }));

const EARLY_LOSS = { hatched: 12, clear: 2, earlyDead: 10 };
const LATE_LOSS = { hatched: 12, clear: 2, deadInShell: 10 };

describe('figures', () => {
  it('show each rate with its fraction, and a dash where nothing was fertile', () => {
    expect(report(42, { hatched: 29, clear: 5 }).rates.map(Object.values)).toEqual([
      ['Hatch rate', '69.0 %', '29 of 42'],
      ['Of fertile', '78.4 %', '29 of 37'],
      ['Fertility', '88.1 %', '37 of 42'],
    ]);
    expect(report(12, { hatched: 0, clear: 12 }).rates[1].value).toBe('—');
  });

  it('take rates from the outcome alone, and show the rest as early dead or unaccounted for', () => {
    const { fates, rates } = report(42, { hatched: 29, clear: 5, earlyDead: 3, pipped: 1 });
    expect(rates).toEqual(report(42, { hatched: 29, clear: 5 }).rates);
    expect(Object.fromEntries(fates.map(({ name, eggs }) => [name, eggs]))).toMatchObject({
      'Early dead': 3,
      'Unaccounted for': 4,
    });
  });

  it('follow the trend of one bird and breed, in any case', () => {
    const earlier = { setDate: '2027-01-01', outcome: anOutcome({ hatched: 12 }) };
    const others = [
      aBatch({ ...earlier, breed: 'SUSSEX' }),
      aBatch({ ...earlier, breed: 'Silkie' }),
      aBatch({ ...earlier, breed: 'Sussex', bird: preset('duck') }),
      ...dayNumbers(40, 69).map((day) =>
        aBatch({ ...earlier, breed: 'sussex', setDate: on(day).slice(0, 10) }),
      ),
    ];
    const { batch, trend } = report(24, { hatched: 18 }, { batch: { breed: 'Sussex' }, others });
    expect(trend.summary).toBe('This hatch was 25.0 points above your earlier hatch (50.0 %).');
    expect([trend.hatches.length, trend.hatches.indexOf(batch)]).toEqual([10, 1]);
  });
});

describe('what went wrong', () => {
  it('tells a good hatch that it was good, whatever the thermometer said', () => {
    const found = diagnosis(
      24,
      { hatched: 21, clear: 2, deadInShell: 1 },
      { readings: daily(38.3) },
    );
    expect(found).toMatchObject({
      heading: 'How it went',
      verdict: { title: 'A good hatch' },
      findings: [],
      changes: [],
      limits: [],
    });
  });

  it('lists no losses for a perfect hatch', () => {
    expect(diagnosis(3, { hatched: 3 })).toMatchObject({ verdict: { grade: 'good' }, stages: [] });
  });

  it('ties early deaths to warm readings, in the keeper’s unit', () => {
    const found = diagnosis(24, EARLY_LOSS, { readings: daily(38.5), unit: 'F' });
    expect(found.evidence).toBe(
      'Before lockdown, temperature was high in 18 of 18 readings, up to 101.3 °F.',
    );
    expect(found.changes).toMatchObject([
      { guideId: 'temperature', body: expect.stringContaining('down to 99.5 °F') },
    ]);
  });

  it('does not blame early deaths on what happened at lockdown', () => {
    const readings = [...daily(37.5).slice(0, 18), ...daily(41, 50, 40).slice(18)];
    expect(diagnosis(24, EARLY_LOSS, { readings }).evidence).toBe(
      'Temperature held its range before lockdown. Nothing you recorded points to one cause.',
    );
  });

  it('ties stuck chicks to a dry lockdown, but not to a damp one', () => {
    const stuck = (humidity: number) =>
      diagnosis(24, { hatched: 14, clear: 2, pipped: 8 }, { readings: daily(37.5, 50, humidity) });
    expect(stuck(45).evidence).toBe(
      'From lockdown on, humidity was low in 3 of 3 readings, down to 45 %.',
    );
    expect(stuck(85).evidence).not.toContain('umidity');
  });

  it('believes the scales over the hygrometer', () => {
    const readings = daily(37.5, 30);
    expect(diagnosis(24, LATE_LOSS, { readings }).advice).toEqual([
      'Run more humid until lockdown',
    ]);
    const wet = diagnosis(24, LATE_LOSS, { readings, weighings: twoWeighings(568) });
    expect(wet.evidence).toContain('lose 8.0 % of their weight, against a target of 14.0 %');
    expect(wet.advice).toEqual(['Run drier until lockdown']);
    const onTrack = diagnosis(24, LATE_LOSS, { readings, weighings: twoWeighings(544) });
    expect(onTrack.advice.join()).not.toMatch(/drier|humid/);
  });

  it('doubts the thermometer when it read cool and the chicks came early', () => {
    const found = diagnosis(
      24,
      { ...LATE_LOSS, hatchedOn: '2027-03-19' },
      { readings: daily(36.6) },
    );
    expect(found.evidence).toContain('3 days before full term');
    expect(found.advice).toEqual(['Check your thermometer and hygrometer']);
  });

  it('finds in a logger’s record the night that daily readings missed', () => {
    const night = (tempC: number, hours: number) =>
      diagnosis(24, EARLY_LOSS, {
        readings: daily(37.5),
        intervals: hourly((day, hour) => (day === 5 && hour < hours ? tempC : 37.5)),
      });
    expect(night(41, 2).advice).toEqual(['Guard against overheating']);
    expect(night(24, 8).advice).toEqual(['Be ready for a loss of heat']);
    expect(night(24, 8).evidence).toContain('low for about 8 h on the logger, down to 24.0 °C');
  });

  it('does not take warming up, or a logger left running after the hatch, for a power cut', () => {
    const intervals = hourly((day, hour) => ((day === 1 && hour < 9) || day > 21 ? 19 : 37.5));
    expect(diagnosis(24, EARLY_LOSS, { intervals }).evidence).toContain(
      'Temperature held its range',
    );
  });

  it('draws nothing from one afternoon’s readings, and says so', () => {
    const found = diagnosis(24, EARLY_LOSS, {
      readings: dayNumbers(12, 20).map((hour) => aReading(on(2, hour), 38.4)),
    });
    expect(found.evidence).toBe('Nothing you recorded points to one cause.');
    expect(found.limits).toEqual([expect.stringContaining('too few readings')]);
  });

  it('sends clear eggs back to their source, not to the incubator', () => {
    const found = diagnosis(24, { hatched: 11, clear: 12, pipped: 1 });
    expect(found.verdict.title).toBe('The fertile eggs did well');
    expect(found.advice).toEqual(['Look at where the eggs came from']);
  });

  it('says when there are too few eggs to tell', () => {
    const found = diagnosis(
      4,
      { hatched: 2, clear: 1, pipped: 1 },
      { batch: { bird: preset('macaw') } },
    );
    expect(found).toMatchObject({ verdict: { title: 'Too few eggs to tell' }, findings: [] });
    expect(found.bandsNote).toContain('rules of thumb for chickens');
  });

  it('calls no stage fine when the lost eggs were never opened', () => {
    const found = diagnosis(24, { hatched: 10 });
    expect(found.stages.map(({ standing }) => standing)).toEqual(Array(4).fill('unknown'));
    expect(found.verdict.body).not.toContain('24 fertile');
    expect(found.advice[0]).toBe('Open the eggs that did not hatch');
  });

  it('holds ratites to their own standard', () => {
    const counts = { hatched: 11, clear: 4, deadInShell: 5 };
    const bird = preset('emu');
    expect(diagnosis(20, counts).verdict.grade).toBe('poor');
    expect(diagnosis(20, counts, { batch: { bird } })).toMatchObject({
      verdict: { grade: 'good' },
      findings: [],
    });
    const batch: Partial<Batch> = {
      bird,
      incubator: { id: 'barn', type: 'stillAir', autoTurn: false },
    };
    expect(diagnosis(10, { hatched: 2, clear: 1, deadInShell: 7 }, { batch }).advice[0]).toBe(
      'Use an incubator with a fan',
    );
  });
});

it('accounts for every egg of any hatch, and prints it with at most three changes', () => {
  const eggs = fc.oneof(fc.nat(2), fc.nat(800));
  const counts = fc.record({
    hatched: eggs,
    clear: eggs,
    earlyDead: eggs,
    deadInShell: eggs,
    pipped: eggs,
  });
  const reading = fc
    .tuple(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 300, max: 420 }), fc.nat(100))
    .map(([day, tenths, humidity]) => aReading(on(day), tenths / 10, humidity));
  fc.assert(
    fc.property(
      counts,
      eggs,
      fc.constantFrom(...PRESET_BIRDS),
      fc.array(reading, { size: 'medium' }),
      (outcome, missing, bird, readings) => {
        const eggsSet = Math.max(1, sumOf(Object.values(outcome), Number) + missing);
        const made = report(eggsSet, outcome, { batch: { bird }, readings });
        expect(sumOf(made.fates, (fate) => fate.eggs)).toBe(eggsSet);
        expect(made.diagnosis.changes.length).toBeLessThanOrEqual(3);
        expect(reportDocument(made, format, '2027-06-01').html).not.toMatch(
          /NaN|undefined|Infinity|null|\{\w+\}/,
        );
      },
    ),
  );
});
