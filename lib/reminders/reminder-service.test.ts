import fc from 'fast-check';

import { PRESET_BIRDS } from '@/lib/birds/presets';
import { shiftDate, toInstant, toMoment } from '@/lib/dates/calendar';
import { farmReminders } from '@/lib/reminders/farm-reminders';
import { ReminderService } from '@/lib/reminders/reminder-service';
import { syncReminders } from '@/lib/reminders/sync-reminders';
import { planOf } from '@/lib/schedule/plan';
import { aBatch, aBrooder, aFarm, anEntry } from '@/test/support/farm-builder';
import { RecordingNotifier } from '@/test/support/recording-notifier';

const REGION = { locale: 'en-GB', decimalMark: '.', currency: 'GBP', unit: 'C' } as const;
const OPEN_THE_APP = 'Open Pipday to keep reminders coming';
const THREE_TURNS = { turningTimes: ['14:00', '20:00'] };

type Parts = Parameters<typeof aFarm>[0];

function launch(phone = new RecordingNotifier(toInstant('2027-03-01T09:00'))) {
  const service = new ReminderService(phone, phone.now);
  const wanted = (parts: Parts) => farmReminders(aFarm(parts), REGION, phone.now());
  return {
    phone,
    service,
    wanted,
    sync: (parts: Parts, cause: 'opened' | 'edited' = 'edited') =>
      syncReminders(service, wanted(parts), cause),
    noticeAt: (moment: string) =>
      [...phone.pending.values()].find(({ fireAt }) => toMoment(fireAt) === moment),
    sent: () => phone.calls.splice(0).filter((call) => call.startsWith('schedule')).length,
  };
}

test('with 12 running batches the phone never holds more than 60, and has every lockdown and hatch', async () => {
  const setting = fc.record({
    bird: fc.constantFrom(...PRESET_BIRDS),
    offset: fc.integer({ min: -5, max: 40 }),
  });
  const farms = fc.array(setting, { minLength: 12, maxLength: 12 }).map((settings) => ({
    settings: THREE_TURNS,
    brooders: [aBrooder()],
    batches: settings.map(({ bird, offset }, index) =>
      aBatch({ bird, name: `Tray ${index}`, setDate: shiftDate('2027-03-01', offset) }),
    ),
  }));
  await fc.assert(
    fc.asyncProperty(farms, farms, fc.nat(8), async (earlier, farm, turnsBetween) => {
      const { phone, sync, wanted, noticeAt } = launch();
      const overlapping = sync(earlier);
      for (let turn = 0; turn < turnsBetween; turn++) await new Promise(setImmediate);
      await Promise.all([overlapping, sync(farm)]);

      expect(phone.mostPending).toBe(60);
      for (const batch of farm.batches) {
        const { lockdownDate, hatchDate } = planOf(batch);
        expect(JSON.stringify(noticeAt(`${lockdownDate}T08:00`))).toMatch(
          new RegExp(`Lockdown: ${batch.name}\\b`),
        );
        expect(JSON.stringify(noticeAt(`${hatchDate}T08:00`))).toMatch(
          new RegExp(`Hatch day: ${batch.name}\\b`),
        );
      }

      const times = [...new Set(wanted(farm).map(({ fireAt }) => +fireAt))].sort((a, b) => a - b);
      const fired = phone.advanceTo(toInstant('2028-01-01'));
      const unbroken = fired.slice(0, fired.findIndex(({ title }) => title === OPEN_THE_APP) + 1);
      expect(fired.filter(({ title }) => title === OPEN_THE_APP)).toHaveLength(1);
      expect(unbroken.map(({ fireAt }) => +fireAt)).toEqual(times.slice(0, unbroken.length));
    }),
    { numRuns: 20 },
  );
});

test('reminders of one minute merge, and open their batch only if they share it', async () => {
  const { sync, noticeAt } = launch();
  const [sussex, marans] = [
    aBatch({ name: 'Sussex' }),
    aBatch({ name: 'Marans', setDate: '2027-03-10' }),
  ];
  await sync({ batches: [marans, sussex] });
  expect(noticeAt('2027-03-07T08:00')).toMatchObject({
    body: 'Candle the eggs: Sussex\nTurn the eggs: Sussex',
    target: { batchId: sussex.id },
  });
  const { title, body, target } = noticeAt('2027-03-19T08:00')!;
  expect([title, target]).toEqual(['Lockdown: Sussex, and 1 more', {}]);
  expect(body).toMatch(/^Lockdown: Sussex\. Stop turning.*\nTurn the eggs: Marans$/);
});

test('an edit sends only what changed, and opening the app sends everything', async () => {
  const { phone, sync, sent } = launch();
  const batch = aBatch();
  await sync({ batches: [batch] });
  sent();
  await sync({ batches: [{ ...batch, money: [anEntry('feed', 100)] }] });
  expect(sent()).toBe(0);
  await sync({ batches: [batch] }, 'opened');
  expect(sent()).toBe(phone.pending.size);
});

test('a moved batch leaves nothing at its old times, and a deleted one nothing at all', async () => {
  const { phone, sync, noticeAt } = launch();
  const batch = aBatch();
  await sync({ batches: [batch] });
  await sync({ batches: [{ ...batch, setDate: '2027-02-27' }] });
  expect(noticeAt('2027-03-17T08:00')?.title).toBe('Lockdown: Chicken');
  expect(noticeAt('2027-03-21T08:00')).toBeUndefined();
  await sync({});
  expect(phone.pending.size).toBe(0);
});

test('after a journey, reminders follow the new zone from the next launch', async () => {
  const { phone, sync, noticeAt } = launch();
  const parts = { batches: [aBatch()], settings: { enabledKinds: ['lockdown' as const] } };
  await sync(parts);
  setTimeZone('America/Denver');
  expect(noticeAt('2027-03-19T02:00')).toBeDefined();
  await launch(phone).sync(parts, 'opened');
  expect([...phone.pending.values()]).toEqual([noticeAt('2027-03-19T08:00')]);
});

test.each(['undetermined', 'denied'] as const)(
  'a phone that starts as %s is asked with the first batch, once',
  async (status) => {
    const { phone, service, sync, wanted } = launch();
    Object.assign(phone, { status, answer: 'denied' });
    await sync({}, 'opened');
    expect(phone.calls).not.toContain('ask');
    const parts = { batches: [aBatch()] };
    for (const cause of ['edited', 'edited', 'opened'] as const) await sync(parts, cause);
    await launch(phone).sync(parts, 'opened');
    expect(phone.calls.filter((call) => call === 'ask')).toHaveLength(1);
    expect(await service.schedule(wanted(parts)[0])).toBe('denied');
  },
);

test('a refused notice is reported, stops no other, and is sent on the next try', async () => {
  const { phone, service, sync, noticeAt } = launch();
  phone.refuses = (call) => call.startsWith('schedule Lockdown');
  await sync({ batches: [aBatch()] });
  expect(service.state.getState().failed).toBe(true);
  expect(noticeAt('2027-03-21T08:00')).toBeDefined();
  phone.refuses = () => false;
  await service.rearm();
  expect(service.state.getState().failed).toBe(false);
  expect(noticeAt('2027-03-19T08:00')).toBeDefined();
});

test('a test reminder takes one of the 60 places and outlasts a return to the app', async () => {
  const { phone, service, sync } = launch();
  const parts = { batches: [aBatch()], brooders: [aBrooder()], settings: THREE_TURNS };
  await sync(parts);
  await service.sendTest();
  await sync(parts, 'opened');
  expect(phone.mostPending).toBe(60);
  expect(phone.advanceTo(toInstant('2027-03-01T09:01'))).toMatchObject([
    { title: 'Reminders are working' },
  ]);
});

describe('a notice that Android is still holding back', () => {
  async function outlastsOpening(due: string, openedAt: string) {
    const { phone, sync, noticeAt } = launch();
    const parts = { batches: [aBatch()] };
    await sync(parts);
    const held = noticeAt(due)!;
    phone.advanceTo(toInstant(openedAt));
    phone.pending.set(held.id, held);
    await launch(phone).sync(parts, 'opened');
    return phone.pending.has(held.id);
  }

  test('is left to arrive when it is for lockdown or the hatch', async () => {
    expect(await outlastsOpening('2027-03-19T08:00', '2027-03-19T08:20')).toBe(true);
    expect(await outlastsOpening('2027-03-21T08:00', '2027-03-21T08:59')).toBe(true);
  });

  test('is cleared when it is for a routine chore, or once its hour is up', async () => {
    expect(await outlastsOpening('2027-03-18T08:00', '2027-03-18T08:20')).toBe(false);
    expect(await outlastsOpening('2027-03-19T08:00', '2027-03-19T09:00')).toBe(false);
  });
});
