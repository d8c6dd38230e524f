import fc from 'fast-check';

import { PRESET_BIRDS } from '@/lib/birds/presets';
import { shiftDate, toInstant, toMoment } from '@/lib/dates/calendar';
import { REMINDER_KINDS } from '@/lib/records/kinds';
import { farmReminders } from '@/lib/reminders/farm-reminders';
import {
  aBatch,
  aBrooder,
  aFarm,
  anIncubator,
  anOutcome,
  placedIn,
  preset,
} from '@/test/support/farm-builder';

const REGION = { locale: 'en-GB', decimalMark: '.', currency: 'GBP', unit: 'C' } as const;

function remindersOf(parts: Parameters<typeof aFarm>[0], now = '2027-03-01T07:00') {
  const all = farmReminders(aFarm(parts), REGION, toInstant(now));
  const of = (kind: string) => all.filter((reminder) => reminder.kind === kind);
  return {
    kinds: [...new Set(all.map(({ kind }) => kind))],
    times: (kind: string) => of(kind).map(({ fireAt }) => toMoment(fireAt)),
    advice: (kind: string) => of(kind).map(({ advice }) => advice),
  };
}

test('chicken eggs set on 1 March', () => {
  const { times, advice } = remindersOf({
    batches: [aBatch()],
    settings: { reminderTime: '18:30' },
  });
  expect(times('turn').at(-1)).toBe('2027-03-18T18:30');
  expect(times('candle')).toEqual(['2027-03-07T18:30', '2027-03-14T18:30']);
  expect(times('lockdown')).toEqual(['2027-03-19T08:00']);
  expect(times('hatch')).toEqual(['2027-03-21T08:00']);
  expect(advice('turn')[0]).toContain('at least three turns a day');
  expect(advice('hatch')[0]).toContain('expected 21–22 Mar');
});

test('further turning times remind once each, and those already past not at all', () => {
  const settings = { turningTimes: ['08:00', '14:00', '21:00'] };
  const { times } = remindersOf({ batches: [aBatch()], settings }, '2027-03-17T14:00');
  expect(times('turn')).toEqual([
    '2027-03-17T21:00',
    '2027-03-18T08:00',
    '2027-03-18T14:00',
    '2027-03-18T21:00',
  ]);
});

test('a turner needs no turning reminders', () => {
  const batches = [aBatch({ incubator: placedIn(anIncubator({ type: 'automatic' })) })];
  expect(remindersOf({ batches }).kinds).toEqual(['candle', 'lockdown', 'hatch']);
});

test('lockdown names the hatcher and its targets, in the keeper’s unit', () => {
  const { advice } = remindersOf({
    settings: { unit: 'F' },
    incubators: [anIncubator(), anIncubator({ id: 'foam', name: 'Foam box', type: 'stillAir' })],
    batches: [aBatch({ hatcher: { id: 'foam', type: 'stillAir' } })],
  });
  expect(advice('lockdown')[0]).toMatch(
    /move them to Foam box\. Hold 100\.9\s°F and 68\s% humidity/,
  );
});

test.each(REMINDER_KINDS)('switching off %s leaves the other kinds', (off) => {
  const enabledKinds = REMINDER_KINDS.filter((kind) => kind !== off);
  const { kinds } = remindersOf({
    batches: [aBatch()],
    brooders: [aBrooder()],
    settings: { enabledKinds },
  });
  expect(kinds).toEqual(enabledKinds);
});

test('emu eggs are weighed under the candling switch', () => {
  const batches = [aBatch({ bird: preset('emu') })];
  expect(remindersOf({ batches, settings: { enabledKinds: ['candle'] } }).kinds).toEqual(['weigh']);
});

test('nothing reminds of what is done, hatched, abandoned or ended', () => {
  const batches = [
    aBatch({ ticks: [{ kind: 'lockdown', date: '2027-03-19' }] }),
    aBatch({ outcome: anOutcome() }),
    aBatch({ abandonedOn: '2027-03-02' }),
  ];
  const brooders = [aBrooder({ endedOn: '2027-03-02' })];
  const { kinds, times } = remindersOf({ batches, brooders }, '2027-03-19T06:00');
  expect([kinds, times('hatch').length]).toEqual([['hatch'], 1]);
});

test('a brooder is checked daily for six weeks, at that week’s heat', () => {
  const bird = { ...preset('chicken'), brooderStartTempC: 35, brooderDropC: 3 };
  const advice = remindersOf({ brooders: [aBrooder({ bird })] }).advice('brooderCheck');
  expect(advice).toHaveLength(42);
  expect(advice[6]).toContain('35.0');
  expect(advice[7]).toContain('32.0');
});

test.each([
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Pacific/Auckland',
  'Asia/Kathmandu',
])('in %s no clock change moves a reminder’s day or time', (timeZone) => {
  setTimeZone(timeZone);
  const wall = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  fc.assert(
    fc.property(fc.constantFrom(...PRESET_BIRDS), fc.nat(364), (bird, offset) => {
      const dateOf = (day: number) =>
        new Date(Date.UTC(2027, 0, offset + day)).toISOString().slice(0, 10);
      const farm = aFarm({
        batches: [aBatch({ bird, setDate: shiftDate('2027-01-01', offset) })],
        settings: { reminderTime: '23:30' },
      });
      const all = farmReminders(farm, REGION, new Date('2026-12-01'));
      const times = (kind: string) =>
        all.filter((one) => one.kind === kind).map(({ fireAt }) => wall.format(fireAt));
      const lockdownDay = bird.incubationDays - bird.lockdownDaysBefore + 1;
      expect(times('lockdown')).toEqual([`${dateOf(lockdownDay)} 08:00`]);
      expect(times('hatch')).toEqual([`${dateOf(bird.incubationDays)} 08:00`]);
      expect(times('turn')).toEqual(
        Array.from(
          { length: lockdownDay - bird.turnStartDay },
          (_, index) => `${dateOf(bird.turnStartDay + index)} 23:30`,
        ),
      );
    }),
  );
});

test('a time that the clocks skip still reminds that day', () => {
  const batches = [aBatch({ setDate: '2027-03-20' })];
  const { times } = remindersOf({ batches, settings: { reminderTime: '01:30' } });
  expect(times('turn').filter((time) => time.startsWith('2027-03-28'))).toEqual([
    '2027-03-28T02:30',
  ]);
});
